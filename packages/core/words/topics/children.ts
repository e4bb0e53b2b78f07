export const children = {
  school: `
    school teacher class classroom homework reading reading_log reading_record reading_book
    book_bag spelling phonics times_table math science english history geography french spanish
    hindi afrikaans biology chemistry physics algebra worksheet workbook textbook exercise_book
    essay diorama volcano science_fair show_and_tell permission permission_slip consent_form
    school_trip field_trip excursion incursion residential parents_evening parent_teacher ptm pta
    pto p&c sgb governor head_teacher principal school_office counselor senco iep ehcp report_card
    school_report term half_term semester inset_day pupil_free_day pupil student grade year_group
    reception kindergarten primary secondary elementary middle_school high_school uniform blazer
    school_shoe jumper pe pe_kit gym_kit plimsoll name_label name_tag backpack schoolbag rucksack
    lunchbox packed_lunch tiffin water_bottle lunch_money dinner_money school_dinner canteen
    tuckshop cafeteria parentpay parentmail classdojo seesaw arbor google_classroom school_fee
    tuition tutor kumon school_bus school_run carpool drop_off pickup assembly nativity
    school_play concert sports_day athletics_carnival world_book_day book_week book_fair bake_sale
    cake_sale fete school_fair raffle fundraiser sponsor_form non_uniform mufti civvies
    spirit_week picture_day school_photo yearbook newsletter absence sick_note attendance
    detention lost_property enrol enroll enrolment admission open_day catchment naplan cbse icse
    unit_test annual_day timetable pencil pencil_case crayon felt_tip glue_stick eraser ruler
    sharpener calculator protractor geometry_box chart_paper flashcard recorder library_book
    costume graduation back_to_school after_school breakfast_club mrs miss homeroom form_tutor
    teaching_assistant class_rep room_parent class_list class_party class_photo class_teacher
    teacher_gift school_app school_supply school_lunch school_holiday school_disco school_camp
    school_place school_nurse school_council school_diary school_uniform term_date parent_portal
    parent_evening meet_the_teacher curriculum curriculum_night orientation transition_day
    open_evening grammar_school transfer_certificate marksheet coaching olympiad spelling_bee
    spelling_list spelling_test sight_word tricky_word word_list handwriting cursive comprehension
    literacy numeracy fraction multiplication division geometry arithmetic number_bond mathletics
    reading_eggs tt_rockstars sparx ixl khan_academy home_reader reader reading_diary book_report
    home_learning holiday_homework assignment oral debate recitation elocution evs sst sanskrit
    isizulu german pshe stem robotics scrapbook junk_modelling shoebox class_bear harvest_festival
    easter_bonnet christmas_jumper_day red_nose_day children_in_need pyjama_day crazy_hair_day
    dress_up_day free_dress harmony_day heritage_day swimming_carnival fun_run walkathon readathon
    prize_giving speech_day leavers homecoming matric_dance tombola scholastic box_top booklist
    book_cover contact_paper pinafore polo_shirt gingham_dress summer_dress book_pack library_bag
    art_smock swimming_kit sports_kit house_shirt locker chromebook homework_diary coloured_pencil
    composition_book index_card bus_pass lunch_order lunch_account hot_lunch school_meal
    free_school_meal recess snack_box wraparound oshc vacation_care before_care forest_school
    early_dismissal early_pickup late_slip snow_day teacher_workday absence_note emergency_contact
    medical_form trip_money progress_report parentsquare schoology powerschool infinite_campus
    skoolbag flexischools qkr tapestry satchel ofsted eyfs ks1 ks2 504_plan dyslexia
    learning_support homeschool pre_k prefect year_1 year_2 year_3 year_4 year_5 year_6 year_7 ms
    mr sir maam madam teacher_meeting hw homework_club school_tour school_concert school_gate
    school_email school_website school_form school_money school_trousers school_jumper
    school_shirt school_hat school_dress school_sock kinder kindy grade_1 grade_2 grade_3 grade_4
    grade_5 grade_6 grade_7 first_grade second_grade third_grade year_8 year_9 year_10 year_11 p1
    p2 p3 p4 p5 p6 p7 junior_infants senior_infants early_release half_day pd_day pa_day pro_d
    curriculum_day in_service staff_development_day teacher_only_day lost_and_found gold_coin
    pizza_day pizza_lunch indoor_shoe hot_lunch_order agenda_book chaperone parent_helper
    parent_volunteer room_mom class_mum class_whatsapp class_gift class_trip class_assembly
    class_snack classmate teacher_appreciation compass seqta sentral aladdin schoolcloud
    school_gateway sims classcharts purple_mash numbots rockstars bug_club reading_level book_band
    guided_reading dictation tables sums long_division algebra_test social_studies history_project
    science_project art_project model_volcano egypt roman viking tudor solar_system worksheet_due
    topic_homework mental_maths remedial enrichment gifted cca co_curricular parents_night
    open_house sports_uniform pe_bag pe_shoes daps gym_shoes lunch_bag drink_bottle name_tape
    iron_on_label uniform_shop second_hand_uniform donation_day odd_socks own_clothes comic_relief
    pudsey anzac_assembly 100th_day valentines_for_class carol_service harvest end_of_term
    start_of_term school_closed no_school school_admission school_application school_registration
    trip_form trip_payment consent photo_order photo_consent headphones_for_class head_lice nit
    exam revision revise slip sign_slip reply_slip excursion_note permission_note school_note
    note_for_teacher homework_journal reading_group reading_minutes math_facts
    multiplication_facts parents_eve teacher_conference conferences grandparents_day
    residential_trip cake_stall school_raffle school_cardigan lost_jumper lost_cardigan school_tie
    poster_board trifold project_board book_rental voluntary_contribution school_contribution
    stationery_list supply_list aide teacher_aide sna sen_review speech_assessment ed_psych
    school_disco_ticket hat_day civvies_day bus_form spelling_words tingxie byod intermediate
    sunhat kapa_haka whanau_hui mihi speech_topic camp_form school_camp_form parent_help
    cross_country athletics_day swimming_sports goal_setting parent_interview stationery_pack
    school_donation mufti_day kindo hero_app fevicol notebooks cover_books map_work poem
    fancy_dress republic_day independence_day van_fees school_van canvas_shoes class_test
    cycle_test almanac circular id_card diary_sign project_work holiday_hw cahier tarea ejaan
    tuition_centre learning_journey aftercare tuckshop_money cake_and_candy sasp picture_retakes
    field_day spirit_wear book_order reading_challenge learning_log show_and_share news_day tie
    ysgol eisteddfod urdd welsh cymraeg chinese higher_chinese mother_tongue malay tamil arabic
    islamic_studies filipino kiswahili cbc zulu xhosa sepedi compo composition oral_practice
    weighted_assessment wa1 wa2 sa1 sa2 parents_gateway sls student_care bookshop form_teacher dsa
    ezlink racial_harmony childrens_day teachers_day baon periodical_exam card_day recognition_day
    buwan_ng_wika school_service shule fees_balance opening_day closing_day visiting_day mid_term
    half_term_pickup staar fast_test map_testing iready lexia prodigy zearn co_op nature_study
    read_aloud copywork unit_study lapbook manipulatives saxon portfolio_review attendance_log d6
    karri inter_house derby_day market_day entrepreneur_day grade_r robotics_club kita hort
    elternabend schulranzen uniform_sale disco movie_night school_transfer new_school pta_meeting`,
  childcare: `
    baby toddler kid child childcare nursery daycare creche preschool kindy playgroup playschool
    childminder nanny au_pair babysitter sitter babysit ayah aftercare nappy diaper pull_up
    pampers huggies wipe baby_wipe nappy_cream sudocrem formula aptamil bottle teat steriliser
    dummy pacifier bib muslin sippy_cup weaning baby_food pouch high_chair pram pushchair buggy
    stroller cot crib bassinet car_seat booster_seat sling baby_monitor stair_gate babygrow onesie
    potty potty_training teething nap bedtime bath_time health_visitor midwife antenatal maternity
    breast_pump newborn playdate sleepover soft_play playground toy teddy lego sticker
    reward_chart pocket_money tooth_fairy spare_clothes funded_hours children son daughter boys
    girls twins little_one key_worker settling_in nursery_fee daycare_fee childcare_subsidy ccs
    ecce infant tummy_time sleep_regression sleep_sack sleeping_suit sleepsuit swaddle white_noise
    night_feed breastfeeding lactation solids puree_pouch teether rattle play_mat playpen bouncer
    baby_carrier changing_mat changing_bag diaper_bag nappy_bag travel_cot portacot moses_basket
    baby_gate baby_class baby_sensory rhyme_time story_time toddler_group mothers_group red_book
    plunket growth_chart milestone_check toilet_training night_light bedtime_story screen_time
    roblox minecraft pokemon barbie bluey peppa paw_patrol play_doh playdough slime scooter
    balance_bike chore_chart allowance wobbly_tooth outgrown grown_out too_small next_size teen
    teenager tween weigh_in well_baby baby_check month_check month_appt month_appointment
    year_check year_checkup month_shots month_vaccines pediatrician paediatrician phn
    maternal_health pump pump_parts pumping expressed_milk breast_milk milk_bags nipple
    nipple_cream nursing_bra nursing_pads latch tongue_tie colic gripe_water burp burp_cloth
    cradle_cap nappy_rash diaper_rash diaper_cream diaper_pail purees baby_led finger_food
    wake_window sleep_training night_weaning crawling baby_proof toddler_bed bed_rail snoo bumbo
    jumperoo baby_bath baby_book baby_clothes baby_names baby_swim earlyon drop_in mat_leave
    maternity_leave parental_leave paternity register_birth hospital_bag birth_plan doula
    nct_class anomaly_scan due_date postpartum postnatal daycare_tour daycare_waitlist nursery_bag
    extra_clothes change_of_clothes lovey comforter_toy training_pants kohanga
    kindergarten_enrolment joggers spare_joggers spare_pants puddle_suit splash_suit waterproofs
    wellies indoor_shoes sun_cream snack_fund stay_and_play key_person room_leader educator
    late_pickup late_fee funded_place free_hours 30_hours holiday_cover closure closed_day famly
    storypark brightwheel procare learning_journal accident_form incident_form chickenpox gastro
    bookbug nap_mat cot_sheet label_clothes family_photo settling transition_visit preschool_room
    toddler_room baby_room`,
}
