export const shopping = {
  food: `
    grocery food shopping supermarket food_shop big_shop weekly_shop market tesco sainsbury asda
    aldi lidl waitrose morrisons ocado co_op iceland costco walmart kroger safeway trader_joe
    whole_foods publix instacart coles woolworths woolies iga checkers pick_n_pay spar shoprite
    dmart bigbasket blinkit zepto kirana ration butcher bakery deli greengrocer fishmonger produce
    dairy pantry milk oat_milk almond_milk soy_milk semi_skimmed buttermilk butter margarine
    cheese cheddar mozzarella parmesan feta halloumi brie ricotta mascarpone cream sour_cream
    creme_fraiche creamer half_and_half yogurt yoghurt egg bread loaf sourdough bagel baguette bun
    bread_roll pitta pita tortilla wrap crumpet muffin croissant brioche naan fruit apple banana
    orange lemon lime grape pear peach plum nectarine apricot cherry berry strawberry blueberry
    raspberry blackberry cranberry melon watermelon mango pineapple kiwi papaya guava pomegranate
    satsuma clementine mandarin naartjie grapefruit avocado avo coconut raisin sultana veg veggie
    vegetable potato spud sweet_potato onion spring_onion scallion shallot garlic ginger carrot
    parsnip turnip swede beetroot beet radish celery leek broccoli cauliflower cabbage sprout kale
    spinach lettuce salad rocket arugula cucumber tomato pepper capsicum chilli chili jalapeno
    courgette zucchini aubergine eggplant brinjal okra bhindi mushroom pea bean corn sweetcorn
    mielie asparagus butternut squash pumpkin coriander cilantro parsley basil rosemary thyme dill
    meat chicken breast thigh drumstick beef mince ground_beef steak pork lamb mutton chop turkey
    bacon ham sausage snag salami chorizo pepperoni burger hot_dog meatball nugget boerewors
    biltong fish salmon tuna cod haddock hake sardine mackerel prawn shrimp fish_finger tofu quorn
    hummus paneer curd dahi ghee atta maida besan rava sooji poha dal toor moong chana rajma
    jaggery masala haldi jeera methi palak aloo sabzi papad rice basmati pasta spaghetti penne
    macaroni noodle couscous quinoa lentil chickpea baked_bean passata puree pesto stock_cube
    broth gravy soup flour sugar yeast baking_powder cornflour vanilla cocoa salt spice cumin
    turmeric paprika cinnamon oregano oil olive olive_oil vinegar sauce soy_sauce ketchup mayo
    mayonnaise mustard salsa chutney pickle jam jelly marmalade honey syrup peanut_butter nutella
    marmite vegemite cereal oat oatmeal porridge granola muesli cornflake weetabix weet_bix
    cheerios mielie_meal rusk biscuit cookie cracker crisp chip pretzel popcorn snack nut almond
    cashew walnut peanut chocolate candy tim_tam ice_cream custard frozen tinned canned pizza
    coffee tea tea_bag rooibos decaf milo juice oj cordial soda coke lemonade sparkling_water
    maggi amul heinz organic gluten_free dozen whole_milk skim_milk soya_milk coconut_milk
    condensed_milk evaporated_milk double_cream single_cream heavy_cream whipping_cream
    cream_cheese cottage_cheese goat_cheese string_cheese gouda gruyere stilton babybel
    philadelphia lurpak kefir amasi greek_yogurt fromage_frais lard ciabatta focaccia flatbread
    rye wholemeal english_muffin hot_cross_bun teacake doughnut donut breadcrumb panko breadstick
    rice_cake oatcake digestive hobnob oreo shortbread kitkat cadbury haribo pringles doritos
    lolly ice_lolly popsicle gum cereal_bar granola_bar muesli_bar protein_bar trail_mix
    dried_fruit fig prune rhubarb blackcurrant tangerine cantaloupe rockmelon passionfruit lychee
    pawpaw chikoo plantain yam artichoke fennel watercress romaine iceberg pak_choi bok_choy
    silverbeet chard mangetout snow_pea green_bean runner_bean kidney_bean black_bean edamame
    gem_squash lauki karela mooli curry_leaf dhania pudina chive sage bay_leaf lemongrass nutmeg
    clove cardamom saffron peppercorn cayenne garam_masala curry_powder curry_paste hing tamarind
    imli urad sabudana ragi millet vermicelli namkeen bhujia parle_g pav brisket sirloin rib
    fillet gammon pancetta prosciutto pastrami duck venison liver rotisserie_chicken cold_cut
    lunch_meat polony vienna droewors sausage_roll pork_pie pasty fishcake seafood crab mussel
    squid anchovy pilchard tilapia barramundi sea_bass falafel tempeh gnocchi ravioli tortellini
    fusilli linguine orzo ramen dumpling barley bulgur polenta samp semolina cornstarch
    self_raising plain_flour caster_sugar icing_sugar brown_sugar baking_soda bicarb sprinkles
    chocolate_chip golden_syrup maple_syrup treacle sweetener gelatine puff_pastry pecan pistachio
    hazelnut pine_nut chia flaxseed sesame tahini miso sriracha tabasco worcestershire fish_sauce
    hoisin harissa balsamic canola sunflower_oil ranch relish gherkin caper coleslaw guacamole
    tzatziki dip kimchi sauerkraut chakalaka atchar applesauce chopped_tomato tinned_tomato
    pasta_sauce marinara oxo bisto knorr kellogg rice_krispies coco_pops shreddies hash_brown
    fries waffle ready_meal garlic_bread hot_chocolate green_tea chai nescafe horlicks bournvita
    ribena apple_juice orange_juice seltzer bottled_water farmers_market farm_shop wegmans heb
    foodland food_lovers instamart sweets dates mint salad_dressing kerrygold rasher sliced_pan
    tayto black_pudding white_pudding dunnes supervalu centra countdown new_world pak_n_save
    loblaws sobeys no_frills superstore meijer albertsons sams_club ntuc fairprice carrefour
    spinneys lulu online_shop grocery_order food_order food_delivery top_up_shop kumara feijoa
    watties vogels cheese_string cheestring fruit_snack fruit_pouch yogurt_tube frube petit_filous
    goldfish_cracker graham_cracker saltine ritz cheez_it uncrustable lunchable pop_tart eggo
    gatorade la_croix mac_and_cheese mac_n_cheese kraft_dinner pancake_mix cake_mix taco_shell
    taco_seasoning seasoning refried_bean tater_tot perogy pierogi provolone swiss_cheese colby
    monterey_jack pepper_jack shredded grated sliced diced unsalted salted smoked free_range
    wholewheat wholegrain multigrain low_fat full_fat lactose_free dairy_free sugar_free vegan
    ripe seedless boneless skinless ground_turkey ground_pork pork_chop chicken_wing tenderloin
    meatloaf hamburger hamburger_bun bap sub_roll frankfurter wiener kielbasa bratwurst chipolata
    lardon corned_beef spam oxtail goat saltfish ackee callaloo scotch_bonnet jollof egusi garri
    fufu palm_oil indomie cassava suya ugali sukuma pandesal bagoong calamansi kangkong kailan
    choy_sum tau_kwa fishball bee_hoon kaya oyster_sauce sesame_oil rice_wine nori seaweed udon
    soba wonton gyoza spring_roll beansprout gochujang mirin wasabi labneh zaatar sumac
    pomegranate_molasses masa queso cotija tomatillo poblano chipotle elaichi kaju badam kishmish
    ajwain saunf til mustard_seed rai kasuri_methi sambar_powder rasam idli_rice dosa_batter
    batter murmura makhana masoor chole gobi baingan tamatar pyaz adrak nimbu mirchi doodh chawal
    cheeni namak tel tea_powder coffee_bean ground_coffee instant_coffee herbal_tea peppermint_tea
    earl_grey chamomile yorkshire_tea pg_tips lipton tetley currant mixed_nut sunflower_seed
    pumpkin_seed bran all_bran special_k shredded_wheat ready_brek malt_loaf soreen jaffa_cake
    custard_cream bourbon_biscuit rich_tea ginger_nut anzac_biscuit lamington pikelet pavlova
    meringue sorbet gelato magnum icy_pole ice_block marshmallow jello gummy liquorice chewing_gum
    ovaltine nesquik yakult actimel flora lemon_curd pate houmous tenderstem broccolini baby_corn
    celeriac kohlrabi collard green_onion red_onion bell_pepper cherry_tomato new_potato
    baking_potato jacket_potato oven_chip salad_leaves salad_mix mixed_veg stir_fry_veg frozen_pea
    easy_peeler honeydew persimmon jackfruit dragon_fruit trout scallop lobster calamari snapper
    prawn_cracker bouillon tomato_paste tomato_sauce bbq_sauce hot_sauce brown_sauce salad_cream
    horseradish mint_sauce cranberry_sauce stuffing_mix crouton tortilla_chip corn_chip nacho
    cheeto pie_crust pizza_base pizza_dough filo shortcrust food_colouring frosting cooking_spray
    cooking_oil vegetable_oil coconut_oil rapeseed almond_flour cornmeal grits quiche_lorraine
    scotch_egg haggis tattie neep irn_bru loaf_of_bread punnet carton can_of jar bunch kg litre
    liter gallon pint lb oz rolls wings chicken_stock veg_stock tins chook bickies bikkie
    zooper_dooper mi_wadi barrys_tea lyons_tea brennans goldfish kimbap mince_meat fizzy_drink
    squash_drink shapes up_and_go tiny_teddy timbits bagged_milk maple pita_chips veggie_straws
    cuties string_beans halal_chicken halal_meat keema qeema lassi rooh_afza basmati_rice sella
    tapioca shan_masala naan_bread roti_flour plantain_chips stockfish crayfish ogbono ewedu
    pounded_yam semovita maggi_cubes unga omena mandazi chin_chin bangus longganisa tocino pancit
    patis ube malunggay siopao dashi furikake daikon napa shiitake enoki bihun kecap sambal
    ikan_bilis tauhu laksa_paste frijoles nopales crema jamaica_flower pan_dulce arepa harina
    chayote jicama kielbasa_sausage twarog kasza smetana matzo challah kosher mealie maas wors
    amarula mrs_balls ouma_rusks chippies trim_milk toast_bread lolly_cake mealie_meal maize_meal
    white_star pap braai_pack simba niknaks oros ricoffy five_roses jungle_oats pronutro aromat
    koo tastic melrose vetkoek koeksister kangkung chye_sim xiao_bai_cai taugeh tau_pok
    minced_pork pork_belly pork_ribs batang pomfret threadfin gardenia meiji kopi_o prata
    yong_tau_foo dark_soy light_soy century_egg lap_cheong wolfberries red_dates ginseng congee
    gari elubo amala ugu bitter_leaf tatashe ata_rodo iru titus shaki ponmo agege_bread malt
    supermalt puff_puff moi_moi kenkey shito banku waakye ndengu matoke nduma managu terere royco
    blue_band mala bigas toyo suka ulam tuyo tinapa sinigang_mix monggo sayote talong sitaw
    ampalaya pechay lumpia lumpia_wrapper sardinas kakanin carne pollo fajita_meat barbacoa
    queso_fresco serrano topo_chico fideo tajin conchas hojas hominy grape_juice gefilte schnitzel
    pareve bamba rugelach lox khubz laban ajwa foul tahina vine_leaves freekeh akkawi bulla
    hardo_bread pimento dasheen breadfruit cho_cho bammy welsh_cakes bara_brith laverbread cawl
    quark brezel apfelschorle hagelslag`,
  drinks: `
    drink alcohol booze wine red_wine white_wine beer lager ale cider stout ipa prosecco champagne
    cava fizz gin tonic vodka whisky whiskey rum brandy tequila bourbon sherry baileys pimms
    aperol mixer cocktail ice soft_drink cooldrink cola pepsi ginger_beer kombucha off_licence
    bottle_shop bottlo liquor dan_murphy bws majestic six_pack keg merlot shiraz sauvignon pinot
    chardonnay nespresso coffee_pod rose_wine guinness corona heineken sake port mulled_wine
    energy_drink red_bull diet_coke sprite fanta fizzy soda_water`,
  householdSupplies: `
    household supply shopping grocery toilet_roll toilet_paper loo_roll tp kitchen_roll
    paper_towel tissue kleenex napkin serviette bin_bag bin_liner trash_bag garbage_bag black_bag
    foil tin_foil cling_film cling_wrap glad_wrap plastic_wrap baking_paper parchment sandwich_bag
    freezer_bag ziploc washing_up_liquid dish_soap dishwashing_liquid dishwasher_tablet
    dishwasher_salt rinse_aid detergent washing_powder laundry_pod fabric_softener
    fabric_conditioner dryer_sheet stain_remover bleach disinfectant antibac wipe sponge scourer
    cloth dishcloth rubber_glove air_freshener descaler hand_soap handwash sanitiser sanitizer
    battery aa aaa bulb light_bulb candle match lighter peg water_filter brita vacuum_bag
    fly_spray mothball dettol domestos fairy persil ariel lenor tide clorox lysol windex febreze
    omo surf_excel vim harpic phenyl handy_andy jik andrex refill restock poundland dollar_store
    home_bargains kmart toilet_cleaner floor_cleaner glass_cleaner oven_cleaner drain_cleaner
    surface_spray food_bag compost_bag greaseproof_paper coffee_filter toothpick cocktail_stick
    tealight shoe_polish furniture_polish lint_roller magic_eraser steel_wool brillo j_cloth chux
    swiffer mop_head soda_crystal white_vinegar vanish napisan oxiclean downy cascade cif jif
    zoflora pledge mr_muscle lizol good_knight all_out mortein agarbatti charmin bounty
    coat_hanger dishwasher_tab dishwasher_pod dishwash laundry_liquid laundry_powder
    laundry_detergent washing_liquid washing_capsule washing_tablet non_bio softener fairy_liquid
    aluminium_foil aluminum_foil saran_wrap dunny_paper loo_paper bog_roll kitchen_towel
    garbage_liner firelighter cleaning_spray kitchen_spray bathroom_spray antibac_wipe nappy
    diaper baby_wipe toothpaste shampoo deodorant shower_gel soap tampon dog_food cat_food
    paper_plate baggie ziplock cotton_pad wet_wipe mosquito_coil washing_pod pods rubbish_bag
    dish_tabs vitamins kids_vitamins bulk`,
  cooking: `
    cook cooking meal meal_plan meal_prep menu recipe dinner lunch breakfast supper brunch dessert
    pudding bake baking roast grill fry boil simmer marinate marinade defrost thaw soak knead peel
    batch_cook leftover slow_cooker crockpot air_fryer instant_pot pressure_cooker ingredient
    dough batter pastry lasagne lasagna bolognese spag_bol curry stew casserole chilli soup
    stir_fry risotto pie shepherds_pie cottage_pie quiche taco fajita burrito enchilada omelette
    pancake waffle sandwich smoothie brownie flapjack cupcake scone crumble banana_bread cake
    biryani pulao roti chapati paratha dosa idli sambar khichdi samosa bobotie potjie pap braai
    bbq barbecue takeaway takeout hellofresh gousto swiggy zomato deliveroo saucepan frying_pan
    tupperware tray_bake one_pot sheet_pan weeknight pasta_bake carbonara ragu paella quesadilla
    chowder minestrone ramen_bowl pad_thai teriyaki katsu tikka korma butter_chicken dhal tagine
    shakshuka frittata fish_pie pot_roast pulled_pork meatballs goulash stroganoff moussaka gratin
    mash roast_dinner sunday_roast cheesecake tiramisu tart muffins sourdough_starter
    overnight_oats homemade vegetarian ottolenghi nigella jamie_oliver recipetin bbc_good_food
    cookbook thermomix adobo laksa fried_rice`,
}
