export const shopping = {
  food: `
    grocery groceries food shopping shop supermarket food_shop big_shop weekly_shop market tesco
    sainsbury asda aldi lidl waitrose morrisons ocado co_op iceland costco walmart kroger safeway
    trader_joe whole_foods publix instacart coles woolworths woolies iga checkers pick_n_pay spar
    shoprite dmart bigbasket blinkit zepto kirana ration butcher bakery deli greengrocer fishmonger
    produce dairy pantry milk oat_milk almond_milk soy_milk semi_skimmed buttermilk butter margarine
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
    mielie asparagus butternut squash pumpkin coriander cilantro parsley basil mint rosemary thyme
    dill meat chicken breast thigh drumstick beef mince ground_beef steak pork lamb mutton chop
    turkey bacon ham sausage snag salami chorizo pepperoni burger hot_dog meatball nugget boerewors
    biltong fish salmon tuna cod haddock hake sardine mackerel prawn shrimp fish_finger tofu quorn
    hummus paneer curd dahi ghee atta maida besan rava sooji poha dal toor moong chana rajma jaggery
    masala haldi jeera methi palak aloo sabzi papad rice basmati pasta spaghetti penne macaroni
    noodle couscous quinoa lentil chickpea baked_bean passata puree pesto stock_cube broth gravy
    soup flour sugar yeast baking_powder cornflour vanilla cocoa salt spice cumin turmeric paprika
    cinnamon oregano oil olive olive_oil vinegar sauce soy_sauce ketchup mayo mayonnaise mustard
    salsa chutney pickle jam jelly marmalade honey syrup peanut_butter nutella marmite vegemite
    cereal oat oatmeal porridge granola muesli cornflake weetabix weet_bix cheerios mielie_meal rusk
    biscuit cookie cracker crisp chip pretzel popcorn snack nut almond cashew walnut peanut
    chocolate sweet candy tim_tam ice_cream custard frozen tinned canned pizza coffee tea tea_bag
    rooibos decaf milo juice oj cordial soda coke lemonade sparkling_water maggi amul heinz organic
    gluten_free dozen whole_milk skim_milk soya_milk coconut_milk condensed_milk evaporated_milk
    double_cream single_cream heavy_cream whipping_cream cream_cheese cottage_cheese goat_cheese
    string_cheese gouda gruyere stilton babybel philadelphia lurpak kefir amasi greek_yogurt
    fromage_frais lard ciabatta focaccia flatbread rye wholemeal english_muffin hot_cross_bun
    teacake doughnut donut breadcrumb panko breadstick rice_cake oatcake digestive hobnob oreo
    shortbread kitkat cadbury haribo pringles doritos lolly ice_lolly popsicle gum cereal_bar
    granola_bar muesli_bar protein_bar trail_mix dried_fruit fig date prune rhubarb blackcurrant
    tangerine cantaloupe rockmelon passionfruit lychee pawpaw chikoo plantain yam artichoke fennel
    watercress romaine iceberg pak_choi bok_choy silverbeet chard mangetout snow_pea green_bean
    runner_bean kidney_bean black_bean edamame gem_squash lauki karela mooli curry_leaf dhania
    pudina chive sage bay_leaf lemongrass nutmeg clove cardamom saffron peppercorn cayenne
    garam_masala curry_powder curry_paste hing tamarind imli urad sabudana ragi millet vermicelli
    namkeen bhujia parle_g pav brisket sirloin rib fillet gammon pancetta prosciutto pastrami duck
    venison liver rotisserie_chicken cold_cut lunch_meat polony vienna droewors sausage_roll
    pork_pie pasty fishcake seafood crab mussel squid anchovy pilchard tilapia barramundi sea_bass
    falafel tempeh gnocchi ravioli tortellini fusilli linguine orzo ramen dumpling barley bulgur
    polenta samp semolina cornstarch self_raising plain_flour caster_sugar icing_sugar brown_sugar
    baking_soda bicarb sprinkles chocolate_chip golden_syrup maple_syrup treacle sweetener gelatine
    puff_pastry pecan pistachio hazelnut pine_nut chia flaxseed sesame tahini miso sriracha tabasco
    worcestershire fish_sauce hoisin harissa balsamic canola sunflower_oil dressing ranch relish
    gherkin caper coleslaw guacamole tzatziki dip kimchi sauerkraut chakalaka atchar applesauce
    chopped_tomato tinned_tomato pasta_sauce marinara oxo bisto knorr kellogg rice_krispies
    coco_pops shreddies hash_brown fries waffle ready_meal garlic_bread hot_chocolate green_tea chai
    nescafe horlicks bournvita ribena apple_juice orange_juice seltzer bottled_water farmers_market
    farm_shop wegmans heb foodland food_lovers instamart`,
  drinks: `
    drink alcohol booze wine red_wine white_wine beer lager ale cider stout ipa prosecco champagne
    cava fizz gin tonic vodka whisky whiskey rum brandy tequila bourbon sherry baileys pimms aperol
    mixer cocktail ice soft_drink cooldrink cola pepsi ginger_beer kombucha off_licence bottle_shop
    bottlo liquor dan_murphy bws majestic six_pack keg merlot shiraz sauvignon pinot chardonnay
    nespresso coffee_pod`,
  householdSupplies: `
    household supply shopping grocery toilet_roll toilet_paper loo_roll tp kitchen_roll paper_towel
    tissue kleenex napkin serviette bin_bag bin_liner trash_bag garbage_bag black_bag foil tin_foil
    cling_film cling_wrap glad_wrap plastic_wrap baking_paper parchment sandwich_bag freezer_bag
    ziploc washing_up_liquid dish_soap dishwashing_liquid dishwasher_tablet dishwasher_salt
    rinse_aid detergent washing_powder laundry_pod fabric_softener fabric_conditioner dryer_sheet
    stain_remover bleach disinfectant antibac spray wipe sponge scourer cloth dishcloth rubber_glove
    air_freshener descaler hand_soap handwash sanitiser sanitizer battery aa aaa bulb light_bulb
    lightbulb candle match lighter peg water_filter brita vacuum_bag fly_spray mothball dettol
    domestos fairy persil ariel lenor tide clorox lysol windex febreze omo surf_excel vim harpic
    phenyl handy_andy jik andrex refill restock poundland dollar_store home_bargains target kmart
    toilet_cleaner floor_cleaner glass_cleaner oven_cleaner drain_cleaner surface_spray food_bag
    compost_bag greaseproof_paper coffee_filter toothpick cocktail_stick tealight shoe_polish
    furniture_polish lint_roller magic_eraser steel_wool brillo j_cloth chux swiffer mop_head
    soda_crystal white_vinegar vanish napisan oxiclean comfort downy bold finish cascade dawn flash
    cif jif zoflora pledge mr_muscle sunlight lizol colin good_knight all_out doom mortein agarbatti
    charmin bounty coat_hanger`,
  cooking: `
    cook cooking meal meal_plan meal_prep menu recipe dinner lunch breakfast supper brunch dessert
    pudding bake baking roast grill fry boil simmer marinate marinade defrost thaw soak knead peel
    batch_cook leftover freezer slow_cooker crockpot air_fryer instant_pot pressure_cooker oven
    ingredient dough starter batter pastry lasagne lasagna bolognese spag_bol curry stew casserole
    chilli soup stir_fry risotto pie shepherds_pie cottage_pie quiche taco fajita burrito enchilada
    omelette pancake waffle sandwich smoothie brownie flapjack cupcake scone crumble banana_bread
    cake biryani pulao roti chapati paratha dosa idli sambar khichdi samosa bobotie potjie pap braai
    bbq barbecue takeaway takeout hellofresh gousto swiggy zomato deliveroo saucepan frying_pan
    tupperware`,
  clothes: `
    clothes clothing outfit wear wardrobe shirt t_shirt tee top blouse jumper sweater cardigan
    hoodie sweatshirt fleece jacket coat raincoat blazer suit tie dress skirt trouser pant jean
    legging jogger short tracksuit pyjama pajama pj dressing_gown underwear undies knicker boxer bra
    vest sock tights thermal shoe trainer sneaker takkie boot welly gumboot sandal slipper heel
    chappal croc shoelace insole hat cap beanie scarf glove mitten belt handbag swimsuit bathers
    togs saree sari kurta salwar dupatta lehenga overall workwear hi_vis size try_on hem alter
    alteration tailor cobbler dry_cleaning dry_cleaner button zip zipper hand_me_down primark zara
    h&m uniqlo asos m&s clarks nike adidas old_navy myntra mr_price big_w`,
  personalCare: `
    toiletry beauty self_care haircut hair hairdresser barber salon parlour highlights hair_dye
    blow_dry manicure pedicure nails nail_polish wax waxing threading eyebrow brow lash facial
    massage spa shampoo conditioner shower_gel body_wash soap bubble_bath deodorant toothpaste
    toothbrush floss mouthwash razor shaving_foam shave beard aftershave perfume moisturiser
    moisturizer lotion cleanser face_wash serum skincare sunscreen spf lip_balm makeup mascara
    lipstick foundation concealer eyeliner cotton_wool cotton_bud q_tip tampon sanitary_pad pad
    panty_liner hairbrush comb hair_tie hairspray hair_gel hair_oil tweezer nail_clipper vaseline
    nivea dove colgate gillette sephora ulta nykaa superdrug`,
  stationery: `
    stationery office_supply pen biro pencil marker sharpie highlighter notebook notepad paper a4
    printer_paper ink toner cartridge envelope stamp stapler staple paperclip post_it sticky_note
    folder binder ring_binder divider clipboard sellotape tape scissors blu_tack whiteboard
    laminator diary planner officeworks staples ryman whsmith`,
}
