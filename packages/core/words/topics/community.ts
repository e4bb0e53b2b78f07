export const community = {
  faith: `
    church sunday_school bible prayer tithe vicar pastor priest christening baptism communion
    temple mandir puja pooja pandit mosque ramadan iftar zakat synagogue shabbat gurdwara parish
    mass pray choir_practice bible_study small_group youth_group worship sermon service_rota
    rosary confession lent advent_service jummah quran madrasa eid_prayer hebrew_school langar
    satsang bhajan navratri ganesh festival_puja church_rota chapel cathedral congregation
    ministry deacon elder bishop rector minister chaplain imam rabbi granthi masjid shul
    sunday_service evensong liturgy eucharist sacrament altar altar_server usher greeter lector
    reading_at_mass pew hymn psalm gospel scripture verse devotional offering offertory tithing
    giving online_giving collection_plate mission missionary mission_trip outreach fellowship
    life_group home_group womens_group mens_breakfast vbs vacation_bible_school nursery_duty
    kids_church childrens_church praise_team worship_team choir retreat meal_train potluck
    godparent godmother godfather catechism ccd confirmation first_communion holy_communion
    first_confession novena easter_vigil relief_society salah namaz wudu surah tajweed hifz
    taraweeh suhoor sadaqah halaqa khutbah qurbani dua seder torah kiddush challah_bake purim
    rosh_hashanah yom_kippur sukkot aarti prasad havan kirtan seva flower_rota coffee_rota
    tea_rota creche_rota readings intercessions sunday_lesson lesson_for_sunday craft_for_sunday
    nativity harvest_festival carol_service prayer_list prayer_request visit_sick meal_for
    casserole_for building_fund harvest_thanksgiving vigil revival convention fasting testimony
    calling ward_council primary_lesson seminary`,
  volunteering: `
    community volunteer volunteering charity donate donation fundraising sponsor food_bank
    committee agm treasurer petition rotary stokvel residents_association working_bee litter_pick
    coffee_morning neighbourhood_watch volunteer_rota rota signup_genius sign_up_sheet helpers
    raffle raffle_prize tombola silent_auction auction sponsorship donor fundraiser bake_sale
    cake_stall stall fete fair summer_fair float minutes agenda secretary chairperson quorum
    constitution grant_application gift_aid food_drive coat_drive toy_drive food_pantry
    soup_kitchen shelter hall hall_booking village_hall community_centre flyers posters
    sausage_sizzle cook_off dbs wwcc garda_vetting risk_assessment disco movie_night uniform_sale
    ice_pops tuck class_reps pta_meeting bank_mandate accounts_for_agm cash_box sumup
    lottery_licence bouncy_castle prizes sponsor_letter newsletter chama susu ajo burial_society
    contribution payout merry_go_round members member_list register fines dues harambee
    agm_minutes 4_h booster_club boosters concessions frg`,
  familySocial: `
    family friend mum mom dad mother father grandma grandpa granny gran nan nana grandad ouma oupa
    nani dadi aunt auntie uncle cousin sister brother niece nephew in_law wife husband partner
    neighbour neighbor whatsapp facetime visit catch_up date_night coffee_date reunion thank_you
    get_well condolence funeral care_home carer parents mother_in_law father_in_law mil fil sis
    bro mam mammy mummy mama papa daddy amma appa ammi abbu maa paati thatha ajji dada nanna
    nanny_and_grandad gramps grandparents grandmother grandfather granddad grampa abuela abuelo
    nonna nonno oma opa lola lolo gogo ah_ma tia tita mausi chacha bua didi bhaiya bhabhi
    godmother godson goddaughter siblings relatives family_dinner family_photo video_call wish
    birthday anniversary sympathy_card check_on check_in_on taid nain mamgu tadcu nanay tatay inay
    kuya ate ninang ninong abuelita tio primo prima bubbe zayde saba savta teta jiddo khala mamu
    phupho dado nano koro kuia cucu shosho guka makhulu mkhulu tannie oom ah_gong popo gong_gong
    yeye nainai meemaw mawmaw pawpaw_visit mimi gigi papaw grammy yiayia pappou babcia dziadek
    care_package`,
  eldercare: `
    care_home nursing_home aged_care assisted_living retirement_village carer caregiver home_help
    home_care care_plan care_agency respite social_worker attendance_allowance carers_allowance
    blue_badge power_of_attorney dementia alzheimers memory_clinic walker walking_frame zimmer
    wheelchair mobility_scooter stairlift grab_rail shower_chair fall_alarm pendant_alarm
    hearing_aid blister_pack dosette meals_on_wheels district_nurse hospice incontinence
    care_assessment care_fees care_package home_carer aide home_aide caregiving sitter_for_mum
    day_centre adult_day senior_center senior_centre memory_care geriatrician falls_clinic falls
    rollator walking_stick cane commode bed_rail raised_toilet_seat grab_bar key_safe lifeline
    life_alert medical_alert pill_organiser pill_organizer pillbox webster_pack denture
    chiropodist podiatrist cataract depends tena pads ensure wiltshire_farm_foods ready_meals
    pension pension_credit winter_fuel medicare medicaid social_security my_aged_care acat
    fair_deal lpa poa advance_directive dnr occupational_therapist ot_assessment patient_transport
    discharge large_print bingo slippers mediclaim bp bp_tablets sugar_test sugar_levels
    knee_replacement cardiologist reports medicines tablets meds prescription hospital_bill
    home_nurse attendant maintenance_meds senior_id senior_discount padala remittance send_money
    allowance_for_mum adult_diapers bed_pads milk_powder ensure_milk day_care_centre
    physio_exercises walker_wheels hearing_aid_batteries false_teeth care_home_fees visit_sunday
    nightie name_labels toiletries_for`,
}
