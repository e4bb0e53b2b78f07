export const leisure = {
  travel: `
    travel trip holiday vacation getaway weekend_away abroad pack packing suitcase luggage bag
    carry_on hand_luggage baggage flight fly airline airport terminal boarding_pass check_in seat
    ticket book booking reservation itinerary passport visa esta etias ghic ehic travel_insurance
    currency euro forex travel_money hotel airbnb hostel villa cottage resort accommodation b&b
    car_hire rental_car hire_car transfer taxi uber shuttle airport_parking train rail railcard
    eurostar amtrak irctc tatkal ferry cruise bus road_trip route map guidebook tour sightseeing
    museum beach ski adapter adaptor charger esim roaming neck_pillow earplug toiletry sunscreen
    sun_cream sunglasses swimsuit swimwear beach_towel flip_flop sun_hat travel_sickness souvenir
    house_sitter ryanair easyjet jet2 qantas jetstar indigo emirates flysafair expedia makemytrip
    heathrow gatwick disney spain france italy portugal greece paris bali goa depart departure
    arrival layover stopover lounge baggage_allowance luggage_tag packing_cube travel_adapter
    travel_pillow travel_card travel_wallet wash_bag frequent_flyer air_mile avios tsa precheck
    global_entry schengen vaccination_certificate long_weekend city_break staycation all_inclusive
    package_holiday excursion safari theme_park lodge cabin chalet guesthouse homestay booking_com
    vrbo skyscanner tripadvisor tui british_airways delta southwest virgin air_india hertz avis
    eurotunnel trainline coach redbus center_parcs butlins snorkel phrasebook london new_york sydney
    cape_town dubai thailand japan cornwall kruger`,
  camping: `
    camping camp campsite campground caravan campervan camper rv motorhome glamping festival hike
    hiking trek outdoor tent tent_peg pole guy_rope mallet groundsheet tarp awning gazebo swag
    sleeping_bag sleeping_mat air_bed airbed air_mattress pump camp_bed camp_chair camping_stove
    stove gas_canister gas_bottle propane lantern torch flashlight head_torch headlamp cool_box
    cooler esky ice_pack firewood kindling firelighter charcoal campfire marshmallow smores flask
    thermos mess_tin penknife compass rope hammock windbreak bug_spray insect_repellent mozzie midge
    waterproof walking_boot welly rucksack blanket picnic fishing bait kayak paddleboard wetsuit
    binocular national_park trail first_aid pack`,
  parties: `
    party birthday bday celebration event invite invitation rsvp guest guest_list venue hall cake
    candle cupcake balloon banner bunting streamer decoration confetti party_bag goodie_bag loot_bag
    favour favor return_gift pinata pass_the_parcel party_game prize entertainer magician face_paint
    bouncy_castle jumping_castle bounce_house dj playlist speaker caterer catering buffet nibble
    party_food paper_plate paper_cup napkin straw tablecloth theme fancy_dress costume halloween
    trick_or_treat baby_shower housewarming anniversary dinner_party bbq braai potluck marquee
    helium sparkler firework host surprise`,
  wedding: `
    wedding bride groom bridesmaid best_man groomsman engagement hen_do stag_do bachelorette
    ceremony registrar celebrant vow wedding_ring wedding_dress veil suit fitting bouquet florist
    buttonhole photographer videographer save_the_date seating_plan table_plan place_card
    centrepiece registry honeymoon speech first_dance venue mehndi sangeet shaadi lobola`,
  giftsChristmas: `
    gift present pressie prezzie christmas xmas birthday wishlist wish_list card birthday_card
    christmas_card thank_you_card gift_card voucher wrap wrapping wrapping_paper gift_bag gift_tag
    ribbon bow santa secret_santa kris_kringle stocking stocking_filler stocking_stuffer advent
    advent_calendar elf christmas_tree tree bauble tinsel ornament fairy_light wreath cracker
    mince_pie christmas_pudding turkey stuffing carol panto grotto boxing_day new_year hamper flower
    chocolate perfume jewellery jewelry necklace earring bracelet scarf mug toy lego doll puzzle
    board_game photo_book mothers_day fathers_day valentine easter easter_egg thanksgiving hanukkah
    eid diwali holi rakhi diya rangoli mithai moonpig black_friday`,
  booksFilms: `
    book read reading to_read novel fiction non_fiction biography memoir poetry author chapter
    paperback kindle audiobook audible goodreads library book_club bookshop waterstones magazine
    comic manga film movie watch watchlist cinema documentary series season episode show tv box_set
    trailer sequel trilogy thriller comedy sci_fi fantasy netflix disney_plus prime_video hulu hbo
    iplayer hotstar showmax listen podcast album music song spotify vinyl gig theatre musical
    harry_potter star_wars marvel pixar dune`,
  hobbiesCrafts: `
    hobby craft art draw drawing sketch sketchbook painting watercolour acrylic canvas easel knit
    knitting crochet yarn wool needle sew sewing sewing_machine fabric thread pattern quilt
    embroidery cross_stitch bead glitter pipe_cleaner clay pottery scrapbook origami cricut
    hobbycraft michaels spotlight woodwork model photography camera lens journal guitar ukulele
    chord jigsaw crossword gaming xbox playstation nintendo minecraft`,
  familySocial: `
    family friend mum mom dad mother father parent grandma grandpa granny gran nan nana grandad ouma
    oupa nani dadi aunt auntie uncle cousin sister brother niece nephew in_law wife husband partner
    neighbour neighbor call ring phone text message whatsapp facetime visit catch_up date_night
    coffee_date restaurant pub day_out zoo park reunion thank_you get_well condolence funeral
    care_home carer`,
  communityFaith: `
    community volunteer volunteering charity donate donation fundraising sponsor food_bank committee
    agm treasurer petition church mass sunday_school bible prayer pray tithe vicar pastor priest
    christening baptism communion temple mandir puja pooja pandit mosque ramadan iftar zakat
    synagogue shabbat gurdwara parish rotary stokvel residents_association working_bee litter_pick`,
}
