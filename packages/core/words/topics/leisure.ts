export const leisure = {
  travel: `
    travel trip holiday vacation getaway weekend_away abroad packing suitcase luggage carry_on
    hand_luggage baggage flight fly airline airport terminal boarding_pass check_in booking
    reservation itinerary passport visa esta etias ghic ehic travel_insurance currency euro forex
    travel_money hotel airbnb hostel villa cottage resort accommodation b&b car_hire rental_car
    hire_car taxi uber shuttle airport_parking train rail railcard eurostar amtrak irctc tatkal
    ferry cruise bus road_trip route guidebook tour sightseeing beach ski adapter adaptor charger
    esim roaming neck_pillow earplug toiletry sunscreen sun_cream sunglasses swimsuit swimwear
    beach_towel flip_flop sun_hat travel_sickness souvenir house_sitter ryanair easyjet jet2
    qantas jetstar indigo emirates flysafair expedia makemytrip heathrow gatwick disney spain
    france italy portugal greece paris bali goa depart departure arrival layover stopover lounge
    baggage_allowance luggage_tag packing_cube travel_adapter travel_pillow travel_card
    travel_wallet wash_bag frequent_flyer air_mile avios tsa precheck global_entry schengen
    vaccination_certificate long_weekend city_break staycation all_inclusive package_holiday
    excursion safari theme_park lodge cabin chalet guesthouse homestay booking_com vrbo skyscanner
    tripadvisor tui british_airways delta southwest virgin air_india hertz avis eurotunnel
    trainline redbus center_parcs butlins snorkel phrasebook london new_york sydney cape_town
    dubai thailand japan cornwall kruger packing_list half_term_break spring_break march_break
    summer_holiday winter_break school_holidays easter_break trip_ideas weekend_trip day_trip
    train_ticket bus_ticket plane jet_lag stay_with where_to_stay places_to_stay beach_house
    holiday_house holiday_cottage holiday_park lake_house bach motel campsite_booking rental_house
    hotel_room checkout late_checkout travel_agent travel_vaccine esta_form eta visa_appointment
    currency_card yen baht dirham peso plug_adapter inflight seat_selection cabin_bag checked_bag
    overnight_bag aer_lingus air_canada westjet united_airlines wizz air_nz singapore_airlines
    disneyland disney_world universal_studios legoland orlando florida hawaii mexico cancun canada
    ireland scotland wales devon lake_district edinburgh dublin amsterdam rome barcelona lisbon
    berlin majorca mallorca tenerife lanzarote crete cyprus turkey_trip croatia iceland_trip
    norway europe fiji vietnam singapore tokyo kyoto india kerala manali ooty durban mauritius
    gold_coast queenstown banff whistler vegas california evisa visa_on_arrival tourist_tax
    tourist_levy rupiah ringgit lira wise_card travel_jabs travel_clinic typhoid malaria_tablets
    villa_deposit airport_transfer transfers driver_for_day seat tix flight_times extra_bag
    luggage_scale pack passport_expiry international_licence idp hotel_deposit kids_club_resort
    park_tickets dining_reservation lightning_lane magic_band ubud seminyak sanur phuket bangkok
    hanoi seoul osaka manila cebu lagos accra nairobi lahore karachi dhaka delhi mumbai jamaica
    cuba morocco egypt_trip istanbul makkah madinah ihram balikbayan pasalubong pet_sitter kennels
    sim_card airport_lounge airport_pickup gifts_to_take shipping_barrel kids_passports
    consent_letter yellow_fever park_hopper genie dining character_breakfast campervan_hire
    sleeper_train road_snacks car_snacks omiyage gifts_for_cousins jabs malaria naira cedi
    shillings rand_cash excess_baggage ghana nigeria kenya philippines pakistan poland germany
    china hong_kong taiwan korea malaysia penang jb hokkaido perth melbourne auckland toronto
    vancouver chicago boston seattle denver yellowstone yosemite grand_canyon drakensberg ballito
    mombasa diani boracay palawan baguio`,
  camping: `
    camping camp campsite campground caravan campervan camper rv motorhome glamping festival hike
    hiking trek outdoor tent tent_peg guy_rope mallet groundsheet tarp awning gazebo swag
    sleeping_bag sleeping_mat air_bed air_mattress camp_bed camp_chair camping_stove gas_canister
    gas_bottle propane lantern torch flashlight head_torch headlamp cool_box cooler esky ice_pack
    firewood kindling firelighter charcoal campfire marshmallow smores flask thermos mess_tin
    penknife compass rope hammock windbreak bug_spray insect_repellent mozzie midge waterproof
    walking_boot welly rucksack picnic fishing bait kayak paddleboard wetsuit binocular
    national_park trail first_aid awning_pole caravan_service pitch_fees site_fees static hitch
    tow_bar leisure_battery hook_up chemical_toilet toilet_fluid levelling_blocks
    winterise_caravan drain_down damp_check annexe 12v fridge_12v jerry_can recovery_tracks`,
  parties: `
    party birthday bday celebration invite invitation rsvp guest guest_list venue cake candle
    cupcake balloon banner bunting streamer decoration confetti party_bag goodie_bag loot_bag
    favour favor return_gift pinata pass_the_parcel party_game prize entertainer magician
    face_paint bouncy_castle jumping_castle bounce_house dj playlist caterer catering buffet
    nibble party_food paper_plate paper_cup napkin tablecloth fancy_dress costume halloween
    trick_or_treat baby_shower housewarming anniversary dinner_party bbq braai potluck marquee
    helium sparkler firework surprise birthday_party birthday_cake party_venue final_numbers
    headcount_for_party party_hat party_favor cake_topper sweet_16 40th 50th 60th 70th 80th
    communion confirmation bar_mitzvah quinceanera christening_party decor_for_party guest_numbers
    final_count function_room hall_hire photo_booth slideshow centerpiece cake_order order_cake
    theme evite goody_bag thank_you_notes chair_hire table_hire tent_rental mariachi speeches
    photographer quince chambelan damas court_practice padrinos madrina vals tiara crown ramo
    recuerdos salon_deposit banda taquero last_doll debut cotillion lechon bat_mitzvah parsha
    torah_portion haftarah dvar_torah tallit kippot yarmulkes mitzvah_project candle_lighting
    montage sign_in_board place_cards aso_ebi gele souvenirs small_chops mc canopy chairs tables
    linens backdrop balloon_arch dessert_table guest_count headcount save_the_date deposit seating
    tribute photo_slideshow`,
  wedding: `
    wedding bride groom bridesmaid best_man groomsman engagement hen_do stag_do bachelorette
    ceremony registrar celebrant vow wedding_ring wedding_dress veil suit fitting bouquet florist
    buttonhole photographer videographer save_the_date seating_plan table_plan place_card
    centrepiece registry honeymoon speech first_dance venue mehndi sangeet shaadi lobola bridal
    bridal_shower flower_girl page_boy ring_bearer maid_of_honour maid_of_honor officiant
    marriage_licence marriage_license order_of_service rehearsal_dinner reception_venue
    menu_tasting cake_tasting tasting dress_fitting alterations tux tuxedo suit_hire hair_trial
    makeup_trial hair_and_makeup mua corsage boutonniere centerpiece favours seating_chart
    plus_one hotel_block room_block guest_book photo_booth toast rings haldi baraat nikah walima
    henna lehenga sherwani mandap asoebi shagun sagai roka tilak pandit muhurat trousseau
    jewellery jeweller gold bangles saree blouse_stitching kurta dupatta safa dhol makeup_artist
    mehendi choreographer decorator caterer invitation_cards wedding_cards guest_rooms hotel_rooms
    return_gifts dry_fruit mithai_boxes bride_side in_laws outfits wedding_gift wedding_band
    deposit rsvp invites guest_list dj band flowers hen stag`,
  giftsChristmas: `
    gift present pressie prezzie christmas xmas birthday wishlist birthday_card christmas_card
    thank_you_card gift_card voucher wrapping wrapping_paper gift_bag gift_tag ribbon santa
    secret_santa kris_kringle stocking stocking_filler stocking_stuffer advent advent_calendar elf
    christmas_tree bauble tinsel ornament fairy_light wreath cracker mince_pie christmas_pudding
    stuffing carol panto grotto boxing_day new_year hamper perfume jewellery jewelry necklace
    earring bracelet scarf mug toy lego doll puzzle board_game photo_book mothers_day fathers_day
    valentine easter easter_egg thanksgiving hanukkah eid diwali holi rakhi diya rangoli mithai
    moonpig black_friday flowers gift_idea present_idea xmas_present christmas_present
    birthday_present presents_for nutcracker christmas_eve christmas_day christmas_dinner
    christmas_list santa_list father_christmas gingerbread_house mistletoe white_elephant
    chinese_new_year lunar_new_year ang_pow red_packet eidi eid_outfit eid_gifts lanterns hongbao
    reunion_dinner menorah latkes`,
  booksFilms: `
    reading to_read novel fiction non_fiction biography memoir poetry author chapter paperback
    kindle audiobook audible goodreads library book_club bookshop waterstones magazine comic manga
    film movie watchlist cinema documentary series episode tv box_set trailer sequel trilogy
    thriller comedy sci_fi fantasy netflix disney_plus prime_video hulu hbo iplayer hotstar
    showmax listen podcast album music song spotify vinyl gig theatre musical harry_potter
    star_wars marvel pixar dune read watch books library_book library_hold reread novel_idea
    recommended recommendation ted_talk substack blog_post long_read essay_collection booker
    pulitzer apple_tv paramount bbc channel_4 itv youtube anime sitcom drama_series finale`,
  hobbiesCrafts: `
    hobby craft art draw drawing sketch sketchbook painting watercolour acrylic canvas easel knit
    knitting crochet yarn wool needle sew sewing sewing_machine fabric thread pattern quilt
    embroidery cross_stitch bead glitter pipe_cleaner clay pottery scrapbook origami cricut
    hobbycraft michaels spotlight woodwork model photography camera lens journal guitar ukulele
    chord jigsaw crossword gaming xbox playstation nintendo minecraft`,
  outings: `
    outing day_out days_out night_out date_night day_trip weekend long_weekend bank_holiday
    half_term tickets zoo aquarium safari_park farm_park petting_zoo soft_play trampoline_park
    water_park waterslide splash_pad theme_park amusement_park funfair carnival circus festival
    fete market_day christmas_market museum gallery exhibition planetarium science_museum castle
    national_trust botanic_garden park picnic beach lake rockpool seaside woods forest bushwalk
    hike bike_ride boat_trip steam_train pumpkin_patch pumpkin_picking apple_picking
    strawberry_picking berry_picking corn_maze fireworks bonfire_night parade christmas_lights
    light_show carols panto pantomime theatre theater musical concert gig comedy_night cinema
    movies movie_night game_night games_night board_game_night trivia trivia_night pub_quiz
    quiz_night karaoke bowling mini_golf crazy_golf ice_skating roller_skating sledding
    tobogganing skiing laser_tag escape_room go_kart arcade paddleboarding kayaking restaurant
    cafe brunch lunch_with dinner_with drinks_with coffee_with dinner_out meal_out sunday_lunch
    afternoon_tea book_table book_a_table reservation pub winery brewery girls_night lads_night
    get_together meet_up catch_up_with hosting bbq_at playdate sleepover babysitter babysit sitter
    rsvp things_to_do bucket_list rainy_day new_years_eve nye`,
  self: `
    myself me_time self_care journal journaling gratitude meditate meditation mindfulness habit
    goal resolution routine morning_routine early_night sleep_earlier drink_more_water no_phone
    digital_detox dry_january therapy life_coach learn evening_class night_class pottery_class
    language duolingo hobby volunteering bucket_list vision_board affirmation declutter_wardrobe
    day_off lie_in bath_bomb text_back call_back reply_to knitting_class art_class book_club
    girls_weekend girls_night coffee_w coffee_with massage haircut hair_color nails spa_day
    pedicure`,
  boating: `
    boat boating yacht dinghy tinny outboard hull keel mast sail rigging mooring marina berth
    slipway boat_ramp haul_out antifoul bilge bilge_pump anchor fender impeller propeller flares
    vhf life_jacket boat_trailer fishing fishing_licence rod reel tackle lure bait tide nets pots
    hunting`,
}
