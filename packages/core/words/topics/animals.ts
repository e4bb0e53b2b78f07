export const animals = {
  farm: `
    farm farming smallholding livestock cattle cow calf calves heifer bullock bull steer herd
    sheep ewe lamb lambing calving ram goat pig poultry flock shearing dosing drench dipping
    ear_tag mart saleyard abattoir silage hay straw bale baler slurry muck manure fertiliser lime
    paddock pasture field grazing fencing trough crush milking parlour dairy tractor quad loader
    plough harrow sprayer combine harvest crop grain barley wheat feed_order barn shed_roof
    agronomist soil_sample tb_test herd_test herd_number tags ai_man ai_straws insemination
    scanning_ewes weaning weanling yearling suckler dry_cow in_calf colostrum milk_replacer
    calf_nuts calf_pen teat teat_dip mastitis scour milk_recording bulk_tank milk_cheque creamery
    cubicle hoof hoof_trimmer parer foot_bath dehorn debud castrate docking crutching tupping dose
    drenching pour_on mineral_lick salt_lick lick_bucket feed meal_bin feeder ration round_bale
    haylage baling topping reseeding rushes thistle ragwort urea nitrogen spreader spread_slurry
    tanker effluent irrigator pivot bore dam water_trough electric_fence fencer strainer
    stock_fence barbed_wire gateway yards stockyard muster drafting agistment stocking_rate wool
    shearer fleece sheepdog kelpie pto_shaft hydraulic baler_twine silo seed_drill planting_maize
    maize canola soybean teagasc bord_bia biss nitrates defra red_tractor nait nlis fonterra
    farmlands farmhand relief_milker contractor knackery piglet sow_pen layers broiler hive
    beehive tup hogget wether dagging mulesing lamb_marking preg_test preg_scan bull_sale mart_day
    stock_agent stock_truck weigh_cattle vet_visit bvd lepto blackleg fluke worm_count
    fencing_wire posts staples gate_hinge water_leak trough_valve ballcock baleage winter_feed
    swedes fodder_beet spraying spray fert super_phosphate hedge_cutting drains culvert
    diesel_tank quad_bike side_by_side grease subsidy scheme sfi acres movement_form herd_register
    passports_cattle shamba beans_planting dap top_dressing napier dairy_meal agrovet casuals
    weeding kienyeji chicks layers_mash day_old coffee_bushes tea_picking avocado_seedlings
    borehole show_steer show_pig county_fair fair_entry weigh_in_steer branding bred_heifers
    corral chute cake_feed stock_tank windmill alfalfa swather grain_bin elevator crop_insurance
    fsa_office beekeeping bees hive_inspection supers frames queen varroa swarm smoker
    honey_extractor nuc`,
  pets: `
    pet dog puppy pup cat kitten rabbit bunny hamster guinea_pig gerbil goldfish budgie parrot
    tortoise hen chook vet flea wormer worming deworm heartworm bravecto frontline nexgard neuter
    spay desex microchip rabies booster kennel cattery dog_walker dog_walk walkies pet_sitter
    doggy_daycare groomer grooming claw dog_food cat_food pet_food kibble chew catnip litter
    cat_litter litter_tray litter_box poo_bag poop_bag leash collar harness crate cage hutch coop
    hay sawdust aquarium fish_tank fish_food scratching_post cat_flap puppy_class pet_insurance
    pets_at_home petco petsmart petbarn chewy purina whiskas pedigree treats dog_treat dog_lead
    dog_bed dog_bowl dog_toy dog_park dog_training dog_licence cat_tree cat_carrier tick_treatment
    flea_treatment flea_and_tick worming_tablet nail_trim anal_gland dental_stick dentastix
    royal_canin simparica milbemax advocate_spot_on obedience recall_training muzzle chickens
    lizard gecko ferret parakeet cockatiel boarding board_dog dog_boarding dog_sitter cat_sitter
    rover bark barking paw shedding hairball limping spot_on flea_meds heartgard apoquel
    joint_supplement dog_tag id_tag chew_toy bully_stick rawhide kong tennis_balls puppy_pads
    pee_pads puppy_school agility dog_bath dog_wash dog_coat wet_food dry_food raw_food bordetella
    kennel_cough distemper parvo vaccinations vet_bill vet_check tank_filter heat_lamp crickets
    mealworms layer_pellets chicken_feed walk_dog walks lead nails ears ear_drops paw_balm
    snuffle_mat crate_training sit_stay clicker breeder rescue council_registration dog_rego
    pet_passport thyroid_pills senior_food cone stitches_out eggs_collect mite_powder coop_clean`,
  horses: `
    horse pony_feed stable farrier saddle bridle halter livery horse_feed hay_net muck_out
    hoof_pick shavings pony mare gelding foal pony_club riding riding_lesson riding_helmet
    riding_hat jodhpurs jods breeches chaps tack saddle_fitter numnah saddle_pad girth stirrup
    reins bit headcollar lead_rope rug fly_rug fly_mask turnout paddock grazing agistment hay
    chaff hoof hooves shoeing trim laminitis colic lame drench wormer equine horse_dentist float
    horsebox horse_trailer dressage showjumping eventing gymkhana rally ribbon_day plaiting mane
    lunge arena hack barn_fees stall yard_bill poo_pick`,
}
