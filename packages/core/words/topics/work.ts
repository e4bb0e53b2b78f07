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
    seating_plan_for_class observation moderation sub_plans cover_work report_comments
    parents_calls staff_room inventory_count schedule_staff safety_training toolbox_talk forklift
    put_in_leave holiday_request q1_plan headcount_plan reorg promo_packet perf_review 360
    figma_review contract_review budget_meeting`,
  clientsQuotes: `
    client customer freelance lead prospect enquiry inquiry quote quotation estimate proposal
    pitch tender bid invoice unpaid outstanding overdue late_payment retainer contract agreement
    nda sow scope terms brief deliverable revision amend proof mockup sign_off follow_up call_back
    consultation discovery_call site_visit survey callout snag snagging variation job_sheet
    pricing price_list day_rate rate_card purchase_order po supplier subcontractor subbie
    contractor apprentice testimonial complaint crm hubspot salesforce deal upwork fiverr
    checkatrade hipages public_liability indemnity eicr invoicing billing billable hourly_rate
    fee_proposal costing takeoff bill_of_quantities rfp rfq msa engagement_letter pro_forma
    final_invoice stage_payment progress_claim balance_due payment_terms statement_of_account
    debt_collector nudge reach_out outreach cold_call touch_base pipeline negotiate upsell renewal
    onboard intake questionnaire no_show rebook calendly site_meeting measure_up walkthrough
    punch_list work_order change_order method_statement rams building_control
    completion_certificate coc first_fix second_fix labour drawings concept first_draft
    final_files handoff account_manager rep buyer partner agency consultant consulting commission
    mybuilder rated_people thumbtack servicem8 tradify jobber pipedrive`,
  marketing: `
    marketing promote promo advert ad advertising campaign launch brand branding logo website
    homepage landing_page blog newsletter mailing_list mailchimp social social_media instagram
    insta facebook linkedin tiktok youtube twitter pinterest reel caption hashtag seo analytics
    google_ads google_review flyer leaflet brochure business_card banner signage portfolio
    case_study headshot photoshoot shoot thumbnail canva photoshop press_release networking
    follower subscriber publish`,
  stockOrders: `
    stock inventory stocktake reorder restock supplier wholesale wholesaler cash_and_carry product
    listing sku barcode etsy ebay shopify vinted depop gumtree marketplace sell dispatch ship
    shipping fulfil shipment delivery courier packaging mailer shipping_label pallet warehouse
    stall craft_fair float card_reader sumup backorder batch orders customer_order custom_order
    relist product_photos sold_out preorder wholesale_order custom commission bulk_order samples
    blanks labels hang_tag thank_you_cards tissue_paper postage packing_slip tracking_number
    pack_orders post_orders ship_orders refund_customer buyer review_reply price_tag pricing
    markup discount_code sale display table_banner vendor_fee booth market_application pop_up
    square_reader till eftpos pos cake_box cake_board fondant wick fragrance_oil soy_wax resin
    vinyl food_hygiene allergen health_inspection`,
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
  study: `
    study course college university uni lecture lecturer professor seminar tutorial module
    assignment coursework dissertation thesis essay exam revise revision note citation
    bibliography reference research chapter syllabus degree diploma certificate scholarship
    bursary ucas fafsa student_loan campus dorm learn learning practice vocabulary grammar
    duolingo udemy coursera cpd webinar ielts jee neet supervisor advisor adviser
    committee_meeting examiner external_examiner viva defence defense ethics ethics_form irb
    lit_review literature literature_review methods methodology abstract outline draft appendix
    footnote acknowledgements hypothesis participant transcribe transcript interviews recode
    coding_scheme dataset regression spss stata nvivo zotero endnote mendeley overleaf latex apa
    harvard_referencing mla citation_style referencing turnitin plagiarism word_count
    journal_article paper peer_review poster_session conference_abstract fieldwork lab_report
    practicum placement clinicals clinical_hours preceptor osce nclex care_plan_assignment
    pharmacology anatomy physiology pathophysiology microbiology statistics stats econ calculus
    case_study reflection reflective portfolio discussion_post discussion_board group_project
    study_group writing_group quiz midterm finals mock_exam practice_questions flashcard anki
    quizlet textbook readings reading_list canvas blackboard moodle prof tutor office_hours cohort
    semester trimester credit elective prerequisite enrol enroll tuition registrar graduation
    convocation stipend fellowship grant funding interlibrary library_loan jstor ch section submit
    resubmit submission extension_request capstone rubric marks unit workshop_notes lecture_notes
    lecture_slides acca cima cfa pmp`,
}
