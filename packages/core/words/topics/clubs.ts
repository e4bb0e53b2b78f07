export const clubs = {
  kidsClubsSport: `
    club sport practice training lesson tournament team coach season registration kit athletics
    little_athletics cross_country recital karate judo taekwondo grading skating horse_riding pony
    boot helmet drama rehearsal chess holiday_club summer_camp extramural snack_duty lift_share
    tryout medal trophy kids_club after_school_club gi jiu_jitsu boxing fencing climbing
    table_tennis squad team_photo youth_club art_class coding_club stagecoach audition abacus subs
    curling skate wrestling archery parkour drama_club lego_club chess_club competition comp
    regionals nationals carnival warm_up team_fee club_fee signups under_8s u7 u8 u9 u10 u11 u12
    u13 u14 u15 belt_test belt_exam dojo sensei camp_registration day_camp rego club_raffle
    club_shop clubhouse presentation_night presentation_day awards_night end_of_season preseason
    trial team_manager volunteer_roster canteen_duty concession_stand carpool lifts
    working_with_children safeguarding term_fee waitlist camp kit_bag uniform_order tourney
    team_hotel team_dinner gear pics fees dues`,
  teamSports: `
    match game fixture league referee umpire jersey football soccer footy rugby cricket netball
    hockey basketball baseball softball t_ball little_league volleyball lacrosse tennis badminton
    afl auskick cleat shin_pad shin_guard mouthguard gumshield bat racket racquet ball match_fee
    match_day away_game home_game semi_final playoff training_kit football_boot footy_boot
    goalie_glove batting_glove mitt hockey_stick cricket_bat half_time_orange hurling camogie gaa
    gaelic ringette skate_sharpening ice_time rink arena pitch oval field_hockey flag_football
    touch_football softball_glove scrimmage kickoff_time team_snack snack_parent rec_league
    travel_team football_kit goalkeeper goalie spond teamsnap half_time full_time kick_off
    away_kit home_kit away_match home_match bibs cones corner_flag linesman ref striker defender
    keeper keeper_glove studs astro astroturf 3g futsal five_a_side lineup batting
    bowling_practice wicket innings nets dugout pitching catcher infield outfield batting_cage
    puck skates stick_tape hockey_tape neck_guard hurl sliotar blitz tackle scrum tag_rugby rippa
    flag_belt shoulder_pads hoops dribbling drills pinnies team_sheet cup_game friendly derby
    grand_final semis player goal_post oranges boot shin pitch_inspection fa_registration playhq
    gamechanger ice_fees ice breezers hockey_pants gear_bag hockey_bag stick skate_guards
    sharpen_skates tryouts jamboree_game team_pics team_photos tournament_hotel scorekeeper
    scoresheet scoreboard penalty_box locker_room glove bat_bag snack_schedule draw ladder
    bye_week home_ground away_ground umpiring oranges_duty bib_wash netball_dress`,
  waterSports: `
    nippers swim swimming swim_lesson gala goggle swim_cap rowing sailing surfing diving
    water_polo swim_meet swim_team swim_school swimming_lesson swim_class swimming_bag swim_nappy
    pool lane freestyle backstroke breaststroke butterfly_stroke relay heats heat_times heat_sheet
    time_trial pb timekeeper timekeeping fins flippers kickboard pull_buoy snorkel rashie
    rash_vest wetsuit tech_suit swimmers togs surf surf_club surfboard board_wax nipper_board
    lifesaving lifeguard patrol bronze_medallion water_safety beach_flags age_manager proficiency
    carnival zinc regatta dinghy life_jacket oar erg`,
  danceGymnastics: `
    gymnastics leotard ballet dance tap_shoe cheer tutu ballet_shoe dance_class dance_show
    eisteddfod bharatanatyam kathak feis irish_dancing highland_dancing figure_skating
    trampolining cheerleading acro hip_hop jazz_class musical_theatre dance_recital dance_costume
    pointe pointe_shoe jazz_shoe ballet_tights dance_bag dance_exam bun_net hair_net bun_pins
    dress_rehearsal solo duet routine choreography studio_fee recital grips beam vault tumbling
    cartwheel handstand gym_meet meet_fee pom_pom`,
  music: `
    choir band orchestra piano violin guitar drum flute clarinet cello music_lesson sheet_music
    abrsm music_exam saxophone trumpet keyboard tin_whistle piano_lesson piano_practice
    violin_lesson guitar_lesson reed rosin viola trombone tabla carnatic music_practice scales
    theory_exam music_theory music_stand music_book strings bow metronome tuner instrument
    instrument_hire accompanist ensemble singing singing_lesson voice_lesson soprano alto tenor
    setlist gig soundcheck amp mic drumstick rehearsal recital ukulele oboe cornet bagpipes sitar
    harmonium ameb suzuki chanter pipe_band pipes kilt practice_book grade_exam recorder
    marching_band band_camp valve_oil`,
  scouts: `
    scout cub beaver brownies guides rainbows badge cadet girl_scout boy_scout cub_camp woggle
    duke_of_edinburgh dofe joeys sparks pack_meeting jamboree troop den_meeting pack_night
    patrol_leader merit_badge sew_badges sew_patches patches sash necker neckerchief campout
    pinewood_derby cookie_booth cookie_order girl_guides scout_hall scoutmaster akela investiture
    knots neckie guide_camp brownie_camp scout_camp promise`,
}
