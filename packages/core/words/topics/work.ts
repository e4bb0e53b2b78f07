export const work = {
  officeWork: `
    work office job meeting agenda minute standup sync catch_up one_to_one 1:1 conference_call
    zoom teams slack email inbox respond forward follow_up draft review approve approval sign_off
    feedback finalise finalize circulate calendar deadline report weekly_report presentation
    present slide slide_deck deck powerpoint spreadsheet excel doc document memo summary brief
    template planning roadmap milestone strategy kpi okr target metric dashboard data analysis q1
    q2 q3 q4 quarter stakeholder manager boss colleague staff employee intern department hr
    timesheet annual_leave pto out_of_office ooo handover appraisal performance_review onboarding
    induction training compliance risk_assessment workshop offsite conference all_hands kickoff
    retro shift roster rota overtime expense vendor procurement sharepoint outlook notion trello
    asana jira eod wfh mtg agenda_item action_item action_point recap debrief briefing check_in
    huddle town_hall board_pack board_meeting team_meeting status_update progress monthly_report
    annual_report business_case business_plan project_plan gantt timeline backlog priority
    prioritise prioritize delegate assign escalate ping loop_in cc fyi asap cob eow comment
    redline proofread version outline white_paper policy procedure sop guideline spec requirement
    checklist tracker chart pivot_table figures numbers stats survey findings research benchmark
    forecast budget headcount resourcing capacity org_chart restructure objective self_review
    probation line_manager direct_report coworker ceo cfo coo cto vp director exec leadership
    management legal ops operations it_ticket helpdesk meeting_room hot_desk badge lanyard dial_in
    webex google_meet webinar seminar keynote demo talking_point ppt pdf attachment signature
    docusign confluence monday_com clickup airtable sap workday concur expense_report
    expense_claim per_diem business_trip leave_request sick_leave gdpr health_and_safety
    governance rollout go_live initiative one_on_one skip_level all_staff staff_meeting readout
    leadership_team slt steerco steering_committee qbr pipeline_review sprint_review
    sprint_planning postmortem rca incident outage sla vendor_call client_call client_meeting kt
    knowledge_transfer new_hire new_starter joinee joiner offboarding annual_review mid_year
    self_assessment_form peer_review team_lunch team_building leaving_do work_trip work_laptop
    work_email work_phone shift_swap swap_shift night_shift on_call ward handoff_notes charting
    patient_notes mandatory_training e_learning cpd revalidation supervision lesson_plan marking
    grading_papers union payslip time_off apply_leave annual_leave_request leave_form
    cab_reimbursement one_pager proposal_draft deliverables churn conversion revenue_numbers
    sales_report sales_figures budget_review variance requisition po_approval purchase_request
    audit_prep risk_register project_update standup_notes team_update newsletter_draft comms
    stakeholder_update legal_review analyst manager_meeting intern_review interview_panel mgr
    prep_for_meeting client_visit work_flight conference_travel timecard clock_in roster_request
    swap scrubs charge_nurse ward_manager matron bls acls cpr_recert competencies in_service
    huddle_notes incident_report patient caseload case_notes referral_letter nmc ahpra ceu
    observation moderation sub_plans cover_work report_comments parents_calls staff_room
    inventory_count schedule_staff safety_training toolbox_talk forklift put_in_leave
    holiday_request q1_plan headcount_plan reorg promo_packet perf_review 360 figma_review
    contract_review budget_meeting release_notes release mom_notes minutes_of_meeting
    investment_proofs ticket appraisal_form offshore onsite client_demo sprint deployment uat kra
    scrum wbr mis rota_swap bank_shift agency_shift long_day lates earlies_shift handover_sheet
    med_round preceptorship appraisal_prep study_day badge_renewal license_renewal staff_parking
    uniform_order pay_query reports_due cpd_log inset scheme_of_work lesson_obs cover_lesson duty
    tenders site_induction swms dispatch route delivery_run tacho cpc logbook_hours closing_shift
    opening_shift store_manager area_manager planogram drill_weekend leave_chit
    deployment_paperwork eval_bullets pt_test drill muster_report uniform_inspection cac_card`,
  jobHuntingHiring: `
    career job_application cv resume cover_letter interview recruiter recruit hire hiring
    candidate applicant vacancy job_ad job_description shortlist offer_letter reference linkedin
    indeed seek naukri apply promotion pay_rise resign notice_period probation mentor dbs
    background_check`,
  softwareDev: `
    code coding dev bug debug deploy release merge commit pull_request pr repo github git refactor
    api endpoint database sql server backend frontend css html javascript python react wordpress
    plugin dns ssl aws docker staging production migration sprint backlog ui ux figma wireframe
    prototype readme crash prod hotfix rollback ci pipeline_build kubernetes terraform azure gcp
    code_review unit_tests regression qa on_call_rota microservice schema latency logs monitoring
    typescript java`,
}
