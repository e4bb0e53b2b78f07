export const children = {
  school: `
    school kid child teacher class classroom homework reading reading_log reading_record
    reading_book book_bag spelling phonics times_table math maths science english history geography
    french spanish hindi afrikaans biology chemistry physics algebra project worksheet workbook
    textbook exercise_book essay poster diorama volcano science_fair show_and_tell permission
    permission_slip slip consent_form form sign school_trip field_trip excursion incursion
    residential parents_evening parent_teacher conference ptm pta pto p&c sgb governor head_teacher
    headteacher principal school_office counselor senco iep ehcp report_card school_report term
    half_term semester inset_day pupil_free_day pupil student grade year_group reception
    kindergarten primary secondary elementary middle_school high_school sixth_form uniform blazer
    school_shoe jumper tie pe pe_kit gym_kit plimsoll name_label name_tag label backpack schoolbag
    rucksack lunchbox lunch_box packed_lunch tiffin water_bottle lunch_money dinner_money
    school_dinner canteen tuckshop tuck_shop cafeteria parentpay parentmail classdojo seesaw arbor
    google_classroom school_fee tuition tutor kumon school_bus school_run carpool drop_off pickup
    assembly nativity school_play concert sports_day athletics_carnival world_book_day book_week
    book_fair bake_sale cake_sale fete school_fair raffle fundraiser sponsor_form non_uniform mufti
    civvies spirit_week picture_day school_photo yearbook newsletter absence sick_note attendance
    detention lost_property enrol enroll enrolment admission open_day catchment exam test quiz
    revision revise mock gcse a_level sats naplan hsc vce matric cbse icse eleven_plus unit_test
    annual_day timetable pencil pencil_case crayon felt_tip glue_stick eraser ruler sharpener
    calculator protractor geometry_box chart_paper flashcard recorder library_book costume prom
    graduation back_to_school after_school breakfast_club mrs miss homeroom form_tutor
    teaching_assistant class_rep room_parent class_list class_party class_photo class_teacher
    teacher_gift school_app school_bag school_supply school_lunch school_holiday school_disco
    school_camp school_place school_nurse school_council school_diary school_uniform term_date
    parent_portal parent_evening meet_the_teacher curriculum curriculum_night orientation
    transition_day open_evening entrance_exam grammar_school appeal bursary scholarship prospectus
    transcript transfer_certificate marksheet hall_ticket admit_card board_exam pre_board past_paper
    practice_paper study_guide sat psat gpa midterm finals coaching olympiad spelling_bee
    spelling_list spelling_test sight_word tricky_word word_list handwriting cursive comprehension
    literacy numeracy fraction multiplication division geometry arithmetic number_bond mathletics
    reading_eggs tt_rockstars sparx ixl khan_academy home_reader reader reading_diary book_report
    home_learning holiday_homework assignment oral speech debate recitation elocution evs sst
    sanskrit isizulu german re pshe stem robotics chart scrapbook junk_modelling shoebox class_bear
    harvest_festival easter_bonnet christmas_jumper_day red_nose_day children_in_need pyjama_day
    crazy_hair_day dress_up_day free_dress harmony_day heritage_day swimming_carnival fun_run
    walkathon readathon prize_giving prizegiving speech_day leavers homecoming formal matric_dance
    tombola scholastic box_top booklist book_cover contact_paper pinafore polo_shirt gingham_dress
    summer_dress book_pack library_bag art_smock swimming_kit sports_kit house_shirt locker
    chromebook planner homework_diary coloured_pencil composition_book index_card bus_pass
    lunch_order lunch_account hot_lunch school_meal free_school_meal recess snack_box wraparound
    oshc vacation_care before_care forest_school early_dismissal early_pickup late_slip snow_day
    teacher_workday absence_note emergency_contact medical_form trip_money progress_report
    parentsquare schoology powerschool infinite_campus skoolbag flexischools qkr tapestry satchel
    ofsted eyfs ks1 ks2 504_plan dyslexia learning_support homeschool prep pre_k prefect year_1
    year_2 year_3 year_4 year_5 year_6 year_7`,
  study: `
    study course college university uni lecture lecturer professor seminar tutorial module
    assignment coursework dissertation thesis essay exam revise revision note citation bibliography
    reference research chapter syllabus degree diploma certificate scholarship bursary ucas fafsa
    student_loan campus dorm learn learning practice vocabulary grammar duolingo udemy coursera cpd
    webinar ielts jee neet`,
  childcare: `
    baby toddler kid child childcare nursery daycare creche preschool kindy playgroup playschool
    childminder nanny au_pair babysitter sitter babysit ayah aftercare nappy diaper pull_up pampers
    huggies wipe baby_wipe nappy_cream sudocrem formula aptamil bottle teat steriliser dummy
    pacifier bib muslin sippy_cup weaning baby_food pouch high_chair pram pushchair buggy stroller
    cot crib bassinet car_seat booster_seat sling baby_monitor stair_gate babygrow onesie potty
    potty_training teething nap bedtime bath_time health_visitor midwife antenatal maternity
    breast_pump newborn playdate sleepover soft_play playground toy teddy lego sticker reward_chart
    pocket_money tooth_fairy spare_clothes funded_hours`,
  kidsClubsSport: `
    club activity kid sport practice training lesson match game fixture tournament league team coach
    referee umpire season registration sub kit jersey football soccer footy rugby cricket netball
    hockey basketball baseball softball t_ball little_league volleyball lacrosse tennis badminton
    afl auskick nippers athletics little_athletics cross_country swim swimming swim_lesson gala
    goggle swim_cap gymnastics leotard ballet dance tap_shoe recital cheer karate judo taekwondo
    grading skating horse_riding pony boot cleat shin_pad shin_guard mouthguard gumshield helmet bat
    racket racquet ball scout cub beaver brownies guides rainbows badge cadet drama choir band
    orchestra rehearsal piano violin guitar drum flute clarinet cello music_lesson chess
    holiday_club summer_camp extramural snack_duty lift_share tryout medal trophy spond teamsnap
    kids_club after_school_club match_fee match_day away_game home_game semi_final playoff
    training_kit football_boot footy_boot gum_shield goalie_glove batting_glove mitt hockey_stick
    cricket_bat tutu ballet_shoe dance_class dance_show eisteddfod gi jiu_jitsu boxing fencing
    climbing rowing sailing surfing diving water_polo table_tennis track swim_meet swim_team
    swim_school squad trial half_time_orange team_photo girl_scout boy_scout cub_camp woggle
    duke_of_edinburgh dofe youth_club art_class coding_club stagecoach audition sheet_music abrsm
    music_exam saxophone trumpet keyboard bharatanatyam kathak abacus`,
}
