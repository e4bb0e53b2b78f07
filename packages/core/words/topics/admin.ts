export const admin = {
  car: `
    car van vehicle truck ute bakkie motor motorbike scooter auto mot mechanic dealership tyre
    tire wheel alignment spare_tyre tyre_pressure puncture brake brake_pad clutch gearbox
    transmission engine exhaust muffler suspension cambelt timing_belt spark_plug alternator oil
    oil_change coolant antifreeze adblue screenwash washer_fluid wiper wiper_blade windscreen
    windshield headlight brake_light indicator bumper dent wing_mirror bonnet dashcam
    warning_light petrol diesel fuel fill_up servo ev charging car_wash valet detailing road_tax
    car_tax car_insurance rego registration roadworthy pink_slip green_slip ctp wof smog
    inspection licence_disc puc fastag challan rto dvla dmv v5c logbook number_plate license_plate
    driving driving_licence driving_lesson driving_test breakdown rac aaa nrma racv tow towbar
    trailer roof_rack parking parking_permit parking_ticket toll e_tag speeding mileage recall
    de_icer jump_lead halfords kwik_fit autozone supercheap repco ford toyota honda vw transit
    hilux maruti tread balancing wheel_nut hubcap alloy brake_fluid brake_disc rotor handbrake
    shock_absorber steering radiator fan_belt air_filter oil_filter cabin_filter dpf
    catalytic_converter starter_motor regas bodywork panel_beater respray windscreen_chip
    autoglass tail_light key_fob car_key floor_mat seat_cover sat_nav ice_scraper snow_chain
    winter_tyre emissions ulez congestion_charge dart_charge ez_pass linkt sorn l_plate learner
    theory_test test_drive trade_in part_exchange autotrader carmax jiffy_lube vicroads nissan
    hyundai kia mazda subaru bmw audi tesla skoda vauxhall volvo jeep suv minivan activa service
    servicing gas garage nct car_service car_battery car_seat_check rotate_tires winter_tires
    snow_tires tire_change tyre_change check_engine engine_light oil_light dashboard_light
    glovebox trunk car_boot_liner hood fender muffler_repair safelite plates tags_renewal
    plate_sticker smog_check emissions_test state_inspection safety_inspection icbc motor_tax
    car_loan car_lease lease_return dealer roadside roadside_assistance caa loaner courtesy_car
    odometer km_service miles_service coe erp salik odyssey sienna corolla camry civic crv rav4
    prius outback forester highlander fiesta focus_st golf_gti polo_vivo qashqai octavia astra
    corsa yaris swift innova creta ranger peugeot renault citroen mercedes fiat mitsubishi suzuki
    chevy chevrolet dodge lexus land_rover chip_in_windscreen headlight_bulb boot car_boot warrant
    ruc car_seat park_brake battery_flat flat_battery flat_tyre flat_tire slow_puncture mot_due
    service_due warning dash top_up_oil seat_belt aircon_regas scratch matatu ntsa lto
    casa_service pms change_oil rfid autosweep easytrip mulkiya rta_fine traffic_fine fines_check
    e_toll tracker licence_renewal disc_renewal cashcard season_parking vicom tuv`,
  moneyBills: `
    money finance bill pay payment budget bank banking transfer deposit withdraw cash atm cheque
    statement balance overdraft credit credit_card debit_card direct_debit standing_order
    debit_order autopay eft bpay upi neft paypal venmo zelle paytm gpay monzo revolut barclays
    hsbc natwest lloyds santander nationwide amex visa mastercard wells_fargo commbank westpac anz
    nab fnb absa capitec nedbank hdfc icici sbi saving isa pension super superannuation 401k ira
    roth ppf epf sip fd mutual_fund invest investment dividend crypto vanguard mortgage remortgage
    loan emi debt repayment rent council_tax property_tax levy hoa strata utility electricity
    electric gas_bill water_bill energy meter meter_reading tariff octopus british_gas eskom
    prepaid recharge top_up phone_bill broadband tv_licence subscription renew renewal insurance
    premium life_insurance lic claim refund rebate cashback reimburse owe pay_back fee overdue
    allowance child_benefit universal_credit centrelink financial_adviser credit_score
    emergency_fund spending payee standing_charge electric_bill power_bill internet_bill
    mobile_bill cable_bill rates water_rates ground_rent service_charge maintenance_fee
    society_maintenance instalment installment minimum_payment late_fee arrears balance_transfer
    pay_off overpay overpayment refinance fixed_rate offset redraw home_loan car_loan car_payment
    student_loan hecs klarna afterpay cash_app phonepe payid snapscan western_union remit iban
    sort_code net_banking online_banking passbook chequebook savings_account current_account
    checking junior_isa premium_bond sipp 529 nps elss demat zerodha etf index_fund portfolio
    rebalance annuity retirement fidelity schwab robinhood bitcoin term_deposit fixed_deposit
    beneficiary nominee inheritance net_worth sinking_fund ynab experian equifax credit_report
    fraud chargeback switch_supplier edf eon ovo agl origin_energy bescom thames_water aviva geico
    state_farm outsurance sanlam old_mutual starling halifax citi capital_one standard_bank axis
    kotak loyalty_point coupon tax_free_childcare child_support pocket_money payday paycheck bonus
    iou split_bill dollar pound rupee rand quid shares stocks paid paying unpaid_bill charge
    charged overcharged dispute_charge dues invoice salary rent_due e_transfer interac paynow
    mpesa gcash rrsp tfsa resp rdsp gic heloc kiwisaver cpf ird cra revenue_ie hydro hydro_bill
    enbridge esb bord_gais electric_ireland comcast xfinity spectrum at&t rogers telus bell_bill
    sky_bill virgin_media bt_bill optus dstv postpaid dth tata_play airtel_bill wifi_bill
    gas_and_electric energy_bill utility_bill credit_card_bill card_payment card_bill
    mastercard_bill chase_card citibank bank_of_america rbc td_bank scotiabank cibc bmo aib
    bank_of_ireland credit_union building_society dbs_bank ocbc uob refi remortgaging
    mortgage_rate fixed_term interest_rate overdraft_fee bank_fee bank_card new_card contribution
    college_fund rainy_day_fund holiday_fund expenses_tracker budgeting spreadsheet_budget
    cancel_subscription free_trial netflix_bill membership_fee auto_renew price_rise cheaper
    better_deal quotes_for_insurance home_insurance car_insurance pet_insurance health_insurance
    fsa hsa open_enrollment benefits child_tax_credit family_tax_benefit owed lend borrowed repay
    reimbursement health_ins house_insurance motor_tax sky disney hulu netflix spotify prime
    amazon_prime bill_due going_up broker mortgage_broker fix_ends lpt heating_oil bin_charges
    school_fees dd life_cover gym_dd`,
  taxAccounts: `
    tax money finance accounts accounting accountant bookkeeping bookkeeper tax_return
    self_assessment hmrc irs ato sars efiling itr vat vat_return gst gstr bas tds payg paye
    national_insurance ni cis utr abn ein pan 1099 w2 w9 p60 p45 p11d irp5 form_16 schedule_c cpa
    quarterly estimated_tax provisional_tax advance_tax payment_on_account corporation_tax
    income_tax sales_tax capital_gain deduction write_off depreciation year_end eofy
    financial_year month_end audit receipt expense mileage reconcile reconciliation ledger payroll
    payslip wage salary uif invoice remittance credit_note cash_flow profit p&l balance_sheet
    turnover forecast petty_cash xero quickbooks sage freeagent myob tally zoho companies_house
    confirmation_statement cipc asic sole_trader llc ltd lodge taxman tax_bill tax_code tax_refund
    tax_year tax_deadline tax_document tax_invoice tax_certificate tax_clearance mtd
    making_tax_digital tfn tin 1040 w4 k1 26as emp201 vat201 sa100 ct600 fbt stp turbotax
    h&r_block cleartax freshbooks dext annual_accounts annual_return management_accounts
    trial_balance journal_entry accrual payable receivable creditor debtor aged_debt bad_debt
    bank_feed bank_statement categorise categorize deductible allowable gift_aid directors_loan
    drawings dividend asset revenue income overhead margin gross withholding penalty
    business_rates business_account auto_enrolment t4 t2202 hst pst notice_of_assessment cra ird
    1098 80c hra tax_slip tax_receipt donation_receipt tax_prep tax_guy`,
  paperwork: `
    paperwork admin life_admin application apply renew renewal signature fill_in photocopy filing
    shred document certificate birth_certificate marriage_certificate passport passport_photo
    licence license permit id id_card aadhaar pan_card kyc social_security ssn home_affairs mygov
    council municipality electoral_roll vote voter ballot census jury_duty power_of_attorney
    probate solicitor lawyer attorney legal notary affidavit certify witness court appeal
    citizenship immigration embassy visa insurance home_insurance policy warranty guarantee
    complaint dispute contract change_of_address proof_of_address expire expiry form
    driving_licence drivers_license drivers_licence driver_license licence_photo real_id
    green_card work_permit residency pr_card oci pps ppsn sin_card nric medicare_card voter_id
    update_address name_change deed title_deed wills my_will make_a_will guardianship
    estate_planning lpa death_certificate life_certificate renew_passport police_check
    police_clearance blue_card wwcc court_date hearing_date retainer_fee executor uscis ircc
    home_office biometrics ilr brp sponsor_letter naturalization naturalisation citizenship_test
    apostille notarize notarise translation certified_copy consulate iqama emirates_id
    visa_renewal ni_number social_security_card dla pip ehcp ndis tribunal sin_application
    sin_number update_will life_cover life_insurance contents_insurance dd direct_debit cancel_gym
    pension_statement nomination bus_pass railcard library_card`,
  errandsPost: `
    errand out_and_about post post_office mail parcel package stamp postage postbox royal_mail
    usps ups fedex dhl evri dpd auspost postnet courier return exchange refund drop_off pick_up
    collect click_and_collect locker amazon flipkart takealot delivery mall high_street library
    dry_cleaning key_cut bottle_bank donate amazon_return canada_post an_post purolator inpost
    drop_box cobbler tailor dry_cleaner pharmacy_pickup charity_shop library_books get_cash`,
  tech: `
    tech computer laptop pc mac macbook desktop mobile cellphone iphone android samsung ipad
    tablet printer scanner monitor keyboard mouse webcam headphone earbud airpods charger cable
    usb hdmi power_bank hard_drive ssd sd_card screen_protector phone_case router modem wifi
    broadband internet fibre nbn sim airtime bluetooth password passcode login 2fa vpn antivirus
    backup icloud dropbox google_drive onedrive cloud sync upgrade install uninstall download
    upload reset reboot software firmware app windows ios gmail unsubscribe spam parental_control
    screen_time alexa chromecast smart_tv domain hosting currys best_buy jb_hi_fi vodafone verizon
    telstra jio airtel vodacom new_phone phone_storage phone_repair photos_backup`,
  legalMatters: `
    solicitor lawyer attorney barrister paralegal legal legal_aid court hearing judge mediation
    mediator custody parenting_plan parenting_time handover exchange_day swap_weekend visitation
    child_support child_maintenance alimony divorce separation decree consent_order affidavit
    statement evidence disclosure settlement cafcass guardian ourfamilywizard ex probate executor
    estate death_certificate funeral_director headstone inheritance beneficiary uscis ircc
    home_office visa green_card citizenship naturalization biometrics sponsor petition i_130 n_400
    ilr brp residency work_permit police_clearance apostille notarize translation civics_test
    foster fostering adoption social_worker home_study placement contact_visit cps dcf casa gal
    court_report lac_review pep_meeting supervising_social_worker foster_training licensing
    fingerprints visit_log daily_log life_story birth_mum bio_mom reunification kinship
    guardianship_order special_guardianship mileage_claim pickup_swap his_weekend her_weekend
    my_weekend drop_off_time split_costs half_of`,
}
