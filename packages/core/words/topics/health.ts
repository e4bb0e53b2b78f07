export const health = {
  health: `
    health medical medicine medication med doctor dr gp surgery clinic hospital nurse appointment
    appt checkup physical consultant specialist paediatrician pediatrician dermatologist gynae
    obgyn cardiologist ent podiatrist chiropodist physio physiotherapy chiropractor chiro
    osteopath therapist therapy counselling psychologist psychiatrist dietitian speech_therapy
    dentist dental hygienist orthodontist brace retainer filling crown root_canal tooth teeth
    optician optometrist eye eye_test glasses contact_lens specsavers hearing hearing_aid
    audiologist pharmacy chemist superdrug cvs walgreens chemist_warehouse priceline dis_chem
    apollo prescription repeat_prescription rx refill pill tablet capsule dose antibiotic
    painkiller paracetamol ibuprofen aspirin calpol nurofen panadol panado tylenol advil motrin
    crocin dolo benadryl antihistamine piriton zyrtec claritin cetirizine inhaler ventolin epipen
    insulin statin thyroxine metformin omeprazole hrt contraception antacid gaviscon imodium
    laxative ors lemsip vicks strepsils lozenge cough cough_syrup flu fever sore_throat headache
    migraine hay_fever allergy asthma eczema rash diabetes thyroid cholesterol blood blood_test
    blood_work blood_pressure bp lab x_ray mri ultrasound ecg mammogram smear pap_smear
    colonoscopy screening biopsy operation stitch mole verruca wart nit head_lice back_pain knee
    shoulder vaccine vaccination immunisation jab flu_jab flu_shot booster covid mmr vitamin
    multivitamin supplement iron_tablet magnesium omega probiotic folic_acid melatonin plaster
    band_aid bandage antiseptic savlon ointment eye_drop nasal_spray saline thermometer first_aid
    symptom nhs medicare medical_aid bupa medibank health_insurance copay urgent_care telehealth
    adhd physician practitioner midwife surgeon oncologist neurologist urologist gynaecologist
    gynecologist orthopaedic ophthalmologist allergist endocrinologist rheumatologist dermatology
    derm ortho pcp ot occupational_therapy physical_therapy acupuncture homeopathy ayurvedic
    mental_health anxiety depression cbt camhs autism diagnosis second_opinion outpatient pre_op
    post_op discharge waiting_list annual_physical well_child health_check skin_check eye_exam
    hearing_test dental_cleaning scale_and_polish extraction wisdom_tooth toothache denture
    invisalign mouth_guard fluoride contacts reading_glasses lens_solution opsm pathology urine
    stool swab fasting hba1c glucose blood_sugar test_strip glucometer psa prostate cervical
    ct_scan dexa endoscopy echo ekg physio_exercise rehab crutch splint cast orthotic
    compression_sock sprain fracture injury wound dressing gauze ice_pack heat_pack
    hot_water_bottle pain ache ankle hip wrist neck ear earache ear_drop grommet tonsil sinus
    infection uti thrush conjunctivitis chickenpox shingles measles tetanus hpv polio
    whooping_cough meningitis typhoid malaria dengue threadworm acne psoriasis arthritis reflux
    heartburn indigestion constipation diarrhoea nausea insomnia cpap nebuliser nebulizer spacer
    puffer preventer steroid hydrocortisone emollient e45 germolene neosporin betadine calamine
    voltaren voltarol deep_heat volini amoxicillin penicillin naproxen codeine acetaminophen aleve
    sertraline antidepressant levothyroxine amlodipine ramipril warfarin ritalin ozempic mounjaro
    loratadine allegra telfast sudafed decongestant mucinex nyquil benylin tums rennie pepto eno
    dioralyte hydralyte electrolyte vitamin_d vitamin_c b12 zinc calcium fish_oil prenatal
    pregnancy pregnancy_test birth_control iud coil menopause fertility ivf injection pill_box
    pharmacist drugstore mychart patient_portal econsult practo 1mg pharmeasy medplus
    discovery_health hsa fsa deductible prior_authorization gap_cover ndis give_blood referral
    results scan script needles vax imms immunization shots flu_vaccine flu_spray vit_d vit iron
    iron_infusion infusion ferritin anaemia bloods_test lab_work follow_up_appointment
    doctors_note doctors_appointment gp_appointment walk_in_clinic polyclinic a&e er
    emergency_room nurse_line public_health_nurse pediatric paeds cavity aligner tooth_filling
    teeth_cleaning optical lenses frames prescription_glasses cataract glaucoma hearing_check
    cardiology physio_appointment pelvic_floor sciatica spine posture elbow foot heel_pain plantar
    bunion lump swelling itchy dizzy vertigo temperature vomiting tummy stomach gut ibs coeliac
    celiac intolerance allergic snoring sleep_study sleep_apnea period hormone perimenopause
    endometriosis oncology chemo radiotherapy dialysis stroke heart dementia memory_clinic
    counsellor counselor psych speech_therapist speech_pathologist slp osteo naturopath
    massage_therapist rmt dosage mg syrup_dose suppository pessary cream_for_rash steroid_cream
    aquaphor cerave_cream benzoyl flonase albuterol concerta vyvanse adderall lexapro zoloft
    prozac citalopram gabapentin prednisone lisinopril atorvastatin aetna cigna blue_cross kaiser
    humana hcf nib vhi laya ohip eob pre_auth health_card medical_record vaccination_record
    med_refill repeat shoppers_drug_mart rite_aid lloyds_pharmacy weigh_in_clinic consult
    ortho_consult nit_treatment smear_test embryo egg_retrieval trigger_shot progesterone dexcom
    libre sensor_change lancet a1c endo carb_count ketone aba sensory assessment_report neuro
    infusion_appt spectacles specs mediclaim hospital_bill lab_report reports oncology_appt port
    scan_results chemo_day radiation nausea_meds pre_admission cgm pump_site pod_change glucagon
    hypo t1d endocrinology omnipod tslim insulin_pump pump_supplies infusion_set reservoir
    transmitter basal bolus lows glucose_tabs hypo_treats sharps sharps_bin dietician seizure
    epilepsy eeg keppra neurology allergy_test food_challenge action_plan dermatologist_appt
    polyclinic_appt chas medisave tcm sinseh nhif tricare hmo chronic_meds chronic_script clicks
    day_surgery stitches_removed wound_check dialysis_day transplant`,
  fitness: `
    fitness gym workout exercise run running jog walk parkrun 5k 10k marathon couch_to_5k yoga
    pilates zumba crossfit hiit cardio dumbbell kettlebell squat deadlift push_up plank stretch
    leg_day treadmill personal_trainer pt protein creatine strava fitbit garmin peloton meditate
    meditation diet calorie weigh_in swim lap cycle cycling bike bicycle puncture inner_tube golf
    padel pickleball tennis yoga_mat foam_roller membership decathlon weights steps spin_class
    barre bootcamp body_pump reformer aqua_aerobics aerobics strength strength_training lifting
    bench_press lunge sit_up core abs mobility stretching half_marathon triathlon race long_run
    tempo_run intervals run_club running_shoes resistance_band rowing_machine exercise_bike
    gym_bag gym_class f45 orangetheory puregym planet_fitness lose_weight slimming_world
    weight_watchers macros protein_powder physio_exercises lengths miles tempo taper gels
    energy_gel race_bib race_entry hill_repeats fartlek easy_run pace hydration_vest physio
    foam_roll chafing zwift training_plan race_day half long_ride brick_session wetsuit turbo
    shoes_mileage shin_splints calf achilles it_band recovery rest_day warmup pr_attempt wod`,
}
