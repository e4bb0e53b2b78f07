export const work = {
  officeWork: `
    work office job meeting meet agenda minute standup stand_up sync catch_up one_to_one 1:1 call
    conference_call zoom teams slack email inbox reply respond forward follow_up send draft write
    review approve approval sign_off feedback update prepare prep finalise finalize circulate
    schedule reschedule calendar deadline report weekly_report presentation present slide slide_deck
    deck powerpoint spreadsheet excel doc document memo summary brief template project plan planning
    roadmap milestone strategy kpi okr target metric dashboard data analysis q1 q2 q3 q4 quarter
    board stakeholder manager boss colleague team staff employee intern department hr timesheet
    annual_leave pto out_of_office ooo handover appraisal performance_review onboarding induction
    training compliance risk_assessment process workshop offsite conference all_hands kickoff retro
    shift roster rota cover overtime expense vendor procurement sharepoint outlook notion trello
    asana jira eod wfh mtg agenda_item action_item action_point notes recap debrief briefing
    check_in huddle town_hall board_pack board_meeting team_meeting status_update progress
    monthly_report annual_report business_case business_plan project_plan gantt timeline backlog
    priority prioritise prioritize delegate assign escalate ping loop_in cc fyi asap cob eow comment
    redline proofread edit version outline paper white_paper policy procedure sop guideline spec
    requirement checklist tracker log chart pivot_table figures numbers stats survey findings
    research benchmark forecast budget headcount resourcing capacity org_chart restructure objective
    goal self_review probation line_manager direct_report coworker co_worker ceo cfo coo cto vp
    director exec leadership management legal ops operations it_ticket helpdesk meeting_room desk
    hot_desk badge lanyard invite dial_in webex google_meet webinar seminar keynote demo
    talking_point mom ppt pdf attachment signature docusign confluence monday_com clickup airtable
    sap workday concur expense_report expense_claim per_diem business_trip leave_request sick_leave
    gdpr health_and_safety governance rollout go_live initiative`,
  clientsQuotes: `
    client customer work business job freelance lead prospect enquiry inquiry quote quotation
    estimate proposal pitch tender bid invoice chase unpaid outstanding overdue late_payment
    reminder deposit retainer contract agreement nda sow scope terms brief deliverable revision
    amend proof mockup sign_off follow_up call_back callback ring confirm booking consultation
    discovery_call site_visit survey callout call_out snag snagging variation job_sheet price
    pricing price_list day_rate rate_card discount purchase_order po supplier subcontractor subbie
    contractor apprentice testimonial referral complaint crm hubspot salesforce sale deal upwork
    fiverr checkatrade hipages public_liability indemnity certificate eicr invoicing billing
    billable hours hourly_rate fee_proposal costing takeoff bill_of_quantities rfp rfq msa
    engagement_letter pro_forma proforma final_invoice stage_payment progress_claim balance_due
    payment_terms statement_of_account debt_collector nudge reach_out outreach cold_call touch_base
    pipeline negotiate upsell renewal onboard intake questionnaire appointment no_show rebook
    calendly site_meeting measure_up walkthrough punch_list work_order change_order method_statement
    rams building_control completion_certificate coc first_fix second_fix labour drawings concept
    first_draft final_files handoff account_manager rep buyer partner agency consultant consulting
    commission mybuilder rated_people thumbtack servicem8 tradify jobber pipedrive`,
  marketing: `
    marketing business promote promo advert ad advertising campaign launch brand branding logo
    website homepage landing_page blog post article newsletter mailing_list mailchimp social
    social_media instagram insta facebook linkedin tiktok youtube twitter pinterest reel caption
    hashtag content copy seo analytics google_ads google_review flyer leaflet brochure business_card
    banner signage portfolio case_study headshot photoshoot shoot edit video podcast thumbnail canva
    photoshop design press_release networking follower subscriber publish`,
  stockOrders: `
    stock inventory stocktake order reorder restock supplier wholesale wholesaler cash_and_carry
    product listing sku barcode etsy ebay shopify vinted depop gumtree marketplace sell dispatch
    ship shipping fulfil shipment delivery courier packaging mailer shipping_label pallet warehouse
    stall craft_fair till float card_reader sumup square backorder batch`,
  jobHuntingHiring: `
    career job_application cv resume cover_letter interview recruiter recruit hire hiring candidate
    applicant vacancy job_ad job_description shortlist offer_letter reference linkedin indeed seek
    naukri apply promotion pay_rise resign notice_period probation mentor dbs background_check`,
  softwareDev: `
    code coding dev bug debug feature deploy release merge commit branch pull_request pr repo github
    git refactor test api endpoint database sql server backend frontend css html javascript python
    react wordpress plugin dns ssl aws docker staging production migration sprint backlog ticket ui
    ux figma wireframe prototype readme crash error`,
}
