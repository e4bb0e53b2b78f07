export const learning = {
  specialNeeds: `
    iep 504 504_plan ehcp sen send_team senco sendco sna aide para paraprofessional case_manager
    caseworker advocate accommodation goals iep_goals annual_review review_meeting eligibility
    evaluation eval reevaluation assessment neuropsych ed_psych educational_psychologist
    psychologist diagnosis autism asd adhd dyslexia dyspraxia sensory sensory_break sensory_diet
    fidget chewy chew_necklace weighted_blanket ear_defenders noise_cancelling visual_schedule
    visual_timetable social_story meltdown behaviour behavior behaviour_plan bip fba aba bcba rbt
    ot occupational_therapy speech speech_therapy speechie slp salt_referral aac pecs makaton
    therapy therapist early_intervention esy prior_written_notice due_process district
    school_district local_authority tribunal mediation dla ndis plan_manager plan_review
    support_worker support_coordinator respite waiver inclusion resource_room extra_time
    progress_data camhs paediatrician waitlist orthotics afo wheelchair feeding_tube`,
  collegeApplications: `
    college university uni application app apply common_app coalition_app ucas cao uac ouac
    personal_statement essay supplement supplemental activities_list recommendation rec_letter
    recs counselor transcript act sat_score act_score scores test_optional gpa early_action
    early_decision regular_decision deadline portal admissions admitted admitted_students
    acceptance offer decline deferred waitlisted commit decision_day fafsa css_profile
    financial_aid aid merit_aid aid_offer scholarship net_price 529 student_loan student_finance
    housing housing_deposit dorm halls roommate campus campus_tour campus_visit college_visit
    visit_day open_day college_fair alumni_interview major audition portfolio application_fee
    fee_waiver`,
  exams: `
    exam revision revise mock gcse a_level hsc vce matric eleven_plus entrance_exam hall_ticket
    admit_card board_exam pre_board past_paper practice_paper study_guide psat gpa midterm finals
    o_level junior_cert leaving_cert ncea sace waec kcse psle sixth_form prom prospectus
    transcript scholarship bursary mock_exam prelim trials exam_timetable exam_fee exam_paper
    exam_entry study_timetable study_plan study_leave evening_study revision_guide revision_card
    flashcard grinds tutor tuition coaching_class oral aural practical coursework nea
    predicted_grade results_day remark resit cao ucas common_app personal_statement college_essay
    college_tour college_visit campus_tour open_day recommendation_letter rec_letter fafsa susi
    nsfas atar uac qtac jamb sat_prep act_prep sat_score ap_exam ap ib guidance_counsellor
    guidance_counselor careers_advisor work_experience subject_choice options_evening
    accommodation digs halls student_finance biology chemistry physics maths higher_level
    calculator debs formal assessment_book ncert trigonometry calculus algebra geometry
    sample_paper question_bank test_series boards stream class_10 class_11 class_12 syllabus
    chapter doubts formula_sheet lab_file practical_file project_file viva rank allen byjus
    mock_test marks nat_5 highers ten_year_series tys paper_1 paper_2`,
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
