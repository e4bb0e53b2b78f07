export const home = {
  homeRepair: `
    diy repair fix mend replace install mount assemble maintenance handyman tradie plumber
    electrician sparky roofer locksmith glazier joiner carpenter builder leak leaky drip dripping
    broken loose squeaky wobbly stuck blocked unblock tighten tap faucet sink basin toilet loo
    cistern flush shower shower_head bath drain pipe plughole u_bend stopcock boiler furnace
    geyser water_heater hot_water radiator bleed thermostat heating heat_pump hvac aircon ac
    filter chimney flue gutter downpipe roof roof_tile loft attic basement cellar garage ceiling
    wall floor floorboard stair banister door door_handle doorbell hinge lock latch window pane
    flyscreen draught damp mould mold crack hole patch reseal regrout caulk light_switch socket
    outlet fuse fuse_box breaker wiring rewire smoke_alarm smoke_detector carbon_monoxide alarm
    extractor fan ceiling_fan shelf cupboard cabinet drawer curtain_rail blind fence gate deck
    porch driveway washing_machine dishwasher fridge dryer appliance pest_control termite
    exterminator septic water_tank borehole inverter generator solar ro_service electric_fence
    bathroom kitchen hallway landing repairman technician gas_engineer plumbing electrics roofing
    guttering fascia soffit downspout eaves skylight velux dormer chimney_sweep fireplace
    log_burner wood_stove boiler_service boiler_pressure pilot_light immersion oil_tank
    underfloor_heating valve washer ballcock mixer_tap toilet_seat shower_screen shower_door
    bathtub vanity towel_rail waste_pipe garbage_disposal sump_pump water_softener water_pressure
    burst_pipe sewer manhole drainage clog clogged unclog plunger overflow seepage waterproofing
    damp_proof condensation dehumidifier rot rust woodworm asbestos subsidence pointing repoint
    replaster rehang refit reattach rewasher seal sealant silicone grout tile weatherstrip
    draught_excluder double_glazing window_seal sash screen_door sliding_door patio_door
    front_door back_door garage_door gate_motor deadbolt padlock knob letterbox mailbox handrail
    railing creaky sticking cracked jammed flickering rattling faulty dimmer power_point plug
    extension_lead circuit db_board tubelight light_fitting security_light sensor cctv intercom
    burglar_bar exhaust_fan range_hood cooker_hood vent duct air_filter furnace_filter ac_service
    oven_door tumble_dryer freezer water_purifier gas_cylinder lpg mouse_trap rat wasp_nest ant
    cockroach fumigate childproof tv_bracket coat_hook touch_up odd_job honey_do snag_list
    urban_company airtasker taskrabbit lights light_bulb bulb hot_press eavestrough spouting sump
    baseboard_heater humidifier heating_oil oil_delivery firewood propane_tank winterize winterise
    storm_door storm_window snow_blower ice_melt shovel_driveway road_salt hoa_approval dryer_vent
    vent_cleaning duct_cleaning tune_up smoke_alarm_battery fire_alarm fire_extinguisher co_alarm
    burglar_alarm ring_doorbell thermostat_battery hot_tub jacuzzi pool_filter recaulk regrouting
    repaint_fence not_working not_draining not_heating no_hot_water running_toilet beeping
    chirping noise noisy rattle creak squeak smell smelly peeling stained stain flooded flooding
    draining put_up take_down hang_pictures picture_hook curtain_pole curtain_rod shelves
    spare_key key_cut house_key gasman boiler_man workman contractor roofer_quote pest mice mouse
    moths wasps bees_nest pigeon possum squirrel bedbug silverfish ro_filter purifier mixie
    mixer_grinder chimney_filter gasket cylinder gas_bottle tank motor_pump aircon_service
    aircon_servicing split_system ducted insulation loft_hatch conservatory balcony veranda
    verandah stoep patio_cover carport utility sitting_room upstairs downstairs ensuite cloakroom
    laundry_room basement_stairs hallway_light landing_light outside_light porch_light
    home_insurance contents_insurance house_insurance meter_reading landlord property_manager
    strata hoa load_shedding fence_panel rates_notice hydro geyser_element prepaid_meter
    dryer_noise stair_gate blown_down storm_damage ranch_slider sleepout septic_tank
    heat_pump_filter spouting_clean log_fire flue_clean water_pump water_filter_change istri
    electrician_visit society carpenter_visit aquaguard kent_ro pest_spray aircon_gas ceiling_leak
    water_heater_leak burst_geyser pool_pump gate_remote alarm_battery`,
  buildingMaterials: `
    hardware material tool diy site b&q screwfix toolstation wickes homebase travis_perkins jewson
    selco howdens home_depot lowes ace_hardware bunnings mitre_10 builders_warehouse merchant
    timber lumber wood plank plywood ply mdf osb batten joist stud 2x4 4x2 decking sleeper
    skirting baseboard architrave plasterboard drywall gyprock sheetrock plaster render cement
    concrete mortar sand gravel ballast aggregate brick block slab paver rebar lintel insulation
    membrane flashing felt slate shingle tile grout adhesive spacer silicone sealant caulk filler
    polyfilla spackle putty glue epoxy pva expanding_foam screw nail bolt washer rawlplug
    wall_plug anchor bracket hook fixing hinge copper pvc pipe elbow valve fitting ptfe solder
    flux cable wire conduit trunking junction_box back_box consumer_unit rcd mcb downlight
    cable_tie duct_tape masking_tape sandpaper drill drill_bit saw jigsaw blade hammer screwdriver
    spanner wrench plier chisel trowel sander grinder clamp spirit_level tape_measure ladder
    scaffold scaffolding skip dumpster wd40 makita dewalt ryobi ppe hard_hat dust_mask hardwood
    softwood pine oak chipboard hardboard melamine dowel beading moulding molding trim coving
    cornice rafter truss beam rsj purlin cls fence_post fence_panel postcrete quikrete
    breeze_block cinder_block hardcore sharp_sand lime screed self_leveller dpc dpm rockwool
    celotex kingspan vapour_barrier cladding siding weatherboard colorbond corrugated cement_board
    backer_board joint_compound scrim corner_bead multi_finish bonding wood_glue wood_filler
    no_more_nails gorilla_glue superglue threaded_rod coach_screw rivet brad joist_hanger coupling
    reducer compression_fitting pushfit pex twin_and_earth romex back_plate isolator grommet
    multimeter stud_finder nail_gun impact_driver circular_saw mitre_saw multitool hacksaw
    stanley_knife allen_key socket_set crowbar mixer toolbox tool_hire milwaukee bosch menards
    reece cashbuild`,
  decoratingFurniture: `
    decorate decorating decor renovation reno remodel makeover interior paint repaint painter
    decorator primer undercoat emulsion gloss varnish stain roller paintbrush dust_sheet
    white_spirit dulux swatch tester wallpaper carpet rug laminate vinyl flooring underlay worktop
    countertop splashback backsplash furniture sofa couch armchair chair desk bed bunk_bed
    mattress headboard wardrobe dresser bookcase bookshelf mirror lamp lampshade curtain blind
    cushion pillow duvet doona comforter bedding doormat vase flat_pack ikea wayfair dunelm argos
    bedroom living_room lounge dining_room spare_room architect planning_permission tiler tiling
    tiles plasterer plastering cabinetry cabinet_maker joinery benchtop tapware vanity
    kitchen_design kitchen_island island pendant pendant_light lighting light_fixture sconce
    downlights floor_sanding floorboards hardwood_floor lino paint_colour paint_color paint_sample
    sample_pot farrow_and_ball sherwin_williams benjamin_moore resene feature_wall panelling
    wainscoting skirting cornice shutters roller_blind built_in ottoman sideboard coffee_table
    dining_table bedside_table nightstand chest_of_drawers shelving bed_frame bedsheet towels
    artwork gallery_wall picture_frame builder demolition demo_day rough_in fit_off
    building_permit floor_plan moodboard loft_conversion kitchen_fitter bathroom_fitter skip
    skip_bin waterproofing sparky chippy demo quartz granite marble butcher_block cabinet
    cabinet_color cabinet_pulls pulls knobs handles hardware countertop_template template_date
    slab subway_tile grout_color grout_colour faucet sink range_hood appliances appliance_delivery
    cooktop induction under_cabinet recessed pot_lights lvp subfloor drywall framing permit
    permit_status building_regs party_wall structural_engineer engineer_drawings contractor gc
    change_order punch_list snag dumpster bifold rooflight toilet_suite freestanding_bath
    shower_niche id_meeting interior_designer carpentry hacking false_ceiling tiling_works
    3d_render renders lighting_plan electrical_plan aircon_trunking laminate_samples vinyl_samples
    blinds_quote grille fundi mason plastering_quote first_fix second_fix building_inspector
    steels screeding glazing`,
  cleaningChores: `
    chore housework clean cleaning tidy declutter clear_out spring_clean deep_clean hoover vacuum
    mop sweep dust polish scrub wipe wash rinse unload descale defrost laundry washing ironing
    iron fold hang_out put_away dish washing_up dishwasher sheet bedding towel change_bed make_bed
    bin bins_out trash rubbish garbage recycling recycle wheelie_bin compost tip dump tip_run
    charity_shop op_shop goodwill oven hob stove microwave fridge freezer kettle bathroom kitchen
    bedroom playroom toilet shower floor cobweb closet airing_cupboard litter cleaner maid
    housekeeper domestic dhobi window_cleaner broom bucket duster pressure_wash rota housekeeping
    cleanup tidy_up clean_out wash_up whites darks delicates washing_line clothesline airer
    tumble_dry strip_bed linen pillowcase duvet_cover bath_mat tea_towel mattress carpet rug
    skirting_board blind mirror tile sink bath worktop pantry cupboard drawer junk clutter toy_box
    understairs mudroom utility_room disinfect sanitise degrease limescale lint steam_clean
    carpet_cleaning jet_wash dustpan squeegee microfibre dyson roomba bin_day food_waste cardboard
    hard_rubbish bulky_waste kabadiwala sort_out clear clear_out_garage bin_night garbage_day
    trash_day green_bin brown_bin blue_bin black_bin recycling_bin change_the_beds change_sheets
    wash_sheets beds windows wash_windows power_wash power_hose waterblast oven_clean fridge_clean
    vacuuming hoovering mopping dusting tidying sweeping folding cleaning_lady helper house_help
    cook_leave raddi junk_removal garage_sale yard_sale car_boot donate_clothes vinnies salvos
    value_village thrift_store shed garage attic loft spare_room hard_rubbish_booking dump_run
    istri press_clothes cook maid_salary bai helper_day_off wash_curtains air_out`,
  garden: `
    garden gardening yard backyard outdoor allotment lawn grass mow mower lawnmower strim strimmer
    whipper_snipper weed weeding weedkiller prune trim hedge tree shrub bush leaf leaves rake dig
    plant planting sow seed seedling bulb repot pot planter watering watering_can hose sprinkler
    irrigation water_butt compost mulch bark soil topsoil potting_mix manure fertiliser fertilizer
    lawn_feed turf flower flower_bed border raised_bed veg_patch greenhouse shed patio deck fence
    trellis pergola pond pool chlorine pool_pump rose tulip daffodil dahlia lavender hydrangea
    geranium sunflower sweet_pea ivy fern succulent orchid houseplant tulsi herb tomato harvest
    deadhead slug aphid moss secateur shear spade shovel wheelbarrow bird_feeder bird_seed
    green_waste garden_centre gardener landscaper mali tree_surgeon arborist trampoline
    hanging_basket mowing edging aerate scarify reseed grass_seed sod roundup miracle_gro seasol
    perlite hoe trowel lopper pruner hedge_trimmer chainsaw leaf_blower stump bramble nettle
    dandelion perennial bedding_plant climber clematis wisteria jasmine hibiscus bougainvillea
    marigold petunia pansy peony camellia magnolia fuchsia agapanthus monstera cactus bonsai
    conifer palm fruit_tree apple_tree lemon_tree propagate transplant pot_on stake netting
    cold_frame polytunnel worm_farm reticulation drip_line bird_bath garden_furniture parasol
    water_plants veggie_patch vegetable_patch vege_garden garden_bed garden_waste yard_waste
    leaf_bag lawn_care weed_and_feed snail caterpillar blight mildew fungicide pesticide
    slug_pellet neem grub bindii dripper retic hosepipe water_tank garden_hose cuttings sowing
    pruning pollinate overwinter frost_fleece espalier graft dig_up turn_compost grow growing
    grow_bag plot bed_edging gravel_path paving pavers stepping_stone rockery natives grevillea
    bottlebrush wattle gum_tree frangipani protea spekboom azalea rhododendron hosta lily iris
    crocus snowdrop allium foxglove lupin cosmos zinnia nasturtium begonia wildflower box_hedge
    laurel privet bamboo maple oak_tree citrus vine runner_beans seed_potato onion_set
    garlic_bulbs money_plant pothos fiddle_leaf chit earlies maincrop sets canes bamboo_cane net
    fleece cloche woodchip path plot_rent plot_holder windowsill germinate prick_out harden_off
    plant_out earth_up thin_out pinch_out bolt bolted rotavator fork comfrey blood_and_bone
    feed_tomatoes tomato_feed brassica kale leek broad_bean beans peas courgette zucchini squash
    pumpkin rhubarb raspberry strawberry gooseberry currant garlic onion beetroot parsnip chard
    lettuce spinach radish chilli sweetcorn basil asparagus artichoke apricot plum_tree fig_tree
    passionfruit_vine silverbeet kumara potatoes carrots cabbage gorse ride_on ride_on_mower
    spray_weeds stack_wood firewood wood_pile bindweed couch_grass shed_roof compost_bin
    leaf_mould pigeons`,
  movingProperty: `
    moving moving_house removal removalist mover packing_tape bubble_wrap unpack storage_unit
    u_haul estate_agent realtor letting_agent landlord tenant tenancy lease rental property
    apartment viewing open_house valuation surveyor conveyancer conveyancing stamp_duty completion
    settlement escrow mortgage broker redirect_mail end_of_tenancy epc gas_safety rightmove zoopla
    zillow body_corporate move_out move_in moving_day moving_boxes boxes box_up label_boxes
    packers van_hire removal_quote change_address forward_mail mail_forwarding closing
    closing_costs closing_date appraisal home_inspection inspector building_inspection
    building_and_pest searches exchange_contracts offer_accepted pre_approval mortgage_offer
    down_payment staging listing_photos showing auction floorplan domain_listing redfin daft bond
    security_deposit deposit_scheme lodger rent_increase lease_renewal notice_to_quit eviction
    inventory_check eicr gas_cert property_manager property_mgr management_company managing_agent
    freeholder leasehold service_charge strata condo condo_board condo_fee maintenance_fee
    special_assessment agm proxy concierge superintendent building_manager fob buzzer elevator
    lift_booking mailroom storage_locker bike_room party_room visitor_parking parking_spot
    guest_checkin changeover turnover lockbox superhost welcome_pack move earnest_money
    walkthrough final_walkthrough inspection offer counteroffer under_contract title_company
    lender rate_lock loan_estimate homeowners_insurance new_house new_place old_house new_address
    utilities transfer_utilities connect_internet internet_install disconnect pack packing
    packing_paper declutter goodwill storage pod moving_truck keys new_keys change_locks
    new_school school_transfer bond_clean exit_clean agent listing open_home realtor_photos stager
    curb_appeal chain solicitor survey ta6 fixtures_and_fittings bto hdb resale_flat
    key_collection defects defect_check mcst town_council ejari dewa municipal_account
    rates_and_taxes levies tenant_rent rent_received late_rent reference_check credit_check
    vacancy inventory turnover_clean linen_change guest guest_review check_in_instructions
    nightly_rate calendar_block cleaner_changeover co_host pcs orders_copy tmo hhg base_housing
    bah ppm weight_tickets out_processing sea_freight shipping_container`,
  householdHelp: `
    helper maid domestic domestic_worker housekeeper nanny au_pair yaya ayah kasambahay house_help
    driver gardener cook salary wages payslip day_off rest_day off_day home_leave leave levy
    work_permit permit_renewal medical_check agency contract uif nssf sss philhealth pag_ibig
    13th_month bonus taxi_fare transport_money`,
}
