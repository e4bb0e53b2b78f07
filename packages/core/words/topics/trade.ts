export const trade = {
  cakeOrders: `
    cake cupcake cake_order cake_box cake_board cake_drum tier tiered topper cake_topper fondant
    buttercream ganache royal_icing icing piping piping_bag nozzle sprinkles edible_print
    edible_image gold_leaf drip_cake smash_cake macaron cake_pop cookie brownie tasting
    wedding_cake dowel cutter mould sugar_flowers bake baking batch dozen mixer proofing sourdough
    gf flour_sack allergen food_hygiene food_safety food_control cottage_food commissary
    food_truck catering platter grazing_board`,
  clientsQuotes: `
    client customer freelance lead prospect enquiry inquiry quote quotation estimate proposal
    pitch tender bid invoice unpaid outstanding overdue late_payment retainer contract agreement
    nda sow scope terms brief deliverable revision amend proof mockup sign_off follow_up call_back
    consultation discovery_call site_visit survey callout snag snagging variation job_sheet
    pricing price_list day_rate rate_card purchase_order po supplier subcontractor subbie
    contractor apprentice testimonial complaint crm hubspot salesforce deal upwork fiverr
    checkatrade hipages public_liability indemnity eicr invoicing billing billable hourly_rate
    fee_proposal costing takeoff bill_of_quantities rfp rfq msa engagement_letter pro_forma
    final_invoice stage_payment progress_claim balance_due payment_terms statement_of_account
    debt_collector nudge reach_out outreach cold_call touch_base pipeline negotiate upsell renewal
    onboard intake questionnaire no_show rebook calendly site_meeting measure_up walkthrough
    punch_list work_order change_order method_statement rams building_control
    completion_certificate coc first_fix second_fix labour drawings concept first_draft
    final_files handoff account_manager rep buyer partner agency consultant consulting commission
    mybuilder rated_people thumbtack servicem8 tradify jobber pipedrive booking deposit balance
    consult session shoot gallery edit_photos edits lightroom album_proof mini_session
    client_gallery headshots contract_signed reschedule_client regulars cancellation client_list
    rate price_increase insurance_certificate job site rewire_quote cert certificate_of_compliance
    materials merchant_account van_stock tutoring_client lesson_invoice`,
  marketing: `
    marketing promote promo advert ad advertising campaign launch brand branding logo website
    homepage landing_page blog newsletter mailing_list mailchimp social social_media instagram
    insta facebook linkedin tiktok youtube twitter pinterest reel caption hashtag seo analytics
    google_ads google_review flyer leaflet brochure business_card banner signage portfolio
    case_study headshot photoshoot shoot thumbnail canva photoshop press_release networking
    follower subscriber publish`,
  stockOrders: `
    stock inventory stocktake reorder restock supplier wholesale wholesaler cash_and_carry product
    listing sku barcode etsy ebay shopify vinted depop gumtree marketplace sell dispatch ship
    shipping fulfil shipment delivery courier packaging mailer shipping_label pallet warehouse
    stall craft_fair float card_reader sumup backorder batch orders customer_order custom_order
    relist product_photos sold_out preorder wholesale_order custom commission bulk_order samples
    blanks labels hang_tag thank_you_cards tissue_paper postage packing_slip tracking_number
    pack_orders post_orders ship_orders refund_customer buyer review_reply price_tag pricing
    markup discount_code sale display table_banner vendor_fee booth market_application pop_up
    square_reader till eftpos pos cake_box cake_board fondant wick fragrance_oil soy_wax resin
    vinyl food_hygiene allergen health_inspection order_form market market_stall stall_fee
    price_list invoice_cafe colour_stock developer foils gel_polish acrylics lash_glue chair_rent
    salon retail_stock card_machine shop_hours`,
}
