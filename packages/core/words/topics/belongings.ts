export const belongings = {
  clothes: `
    clothes clothing outfit wardrobe shirt t_shirt tee blouse jumper sweater cardigan hoodie
    sweatshirt fleece jacket coat raincoat blazer suit dress skirt trouser pant jean legging
    jogger tracksuit pyjama pajama pj dressing_gown underwear undies knicker boxer bra vest sock
    tights thermal shoe trainer sneaker takkie boot welly gumboot sandal slipper heel chappal croc
    shoelace insole hat cap beanie scarf glove mitten belt handbag swimsuit bathers togs saree
    sari kurta salwar dupatta lehenga overall workwear hi_vis try_on hem alter alteration tailor
    cobbler dry_cleaning dry_cleaner zip zipper hand_me_down primark zara h&m uniqlo asos m&s
    clarks nike adidas old_navy myntra mr_price big_w shorts runners snow_boots snow_pants
    snowsuit mitts toque tuque winter_coat rain_jacket puffer_jacket dungarees leotards swimmers
    rashie thongs jandals loafers flats`,
  personalCare: `
    toiletry beauty self_care haircut hair hairdresser barber salon parlour hair_dye blow_dry
    manicure pedicure nail_polish wax waxing threading eyebrow brow lash facial massage spa
    shampoo conditioner shower_gel body_wash soap bubble_bath deodorant toothpaste toothbrush
    floss mouthwash razor shaving_foam shave beard aftershave perfume moisturiser moisturizer
    lotion cleanser face_wash serum skincare sunscreen spf lip_balm makeup mascara lipstick
    foundation concealer eyeliner cotton_wool cotton_bud q_tip tampon sanitary_pad panty_liner
    hairbrush comb hair_tie hairspray hair_gel hair_oil tweezer nail_clipper vaseline nivea dove
    colgate gillette sephora ulta nykaa superdrug nails highlights roots_done hair_appointment
    hair_colour hair_color trim_hair fringe bangs braids balayage keratin gel_nails mani pedi tan
    laser botox retinol dry_shampoo face_mask hand_cream night_cream pads`,
  stationery: `
    stationery office_supply pen biro pencil marker sharpie highlighter notebook notepad paper a4
    printer_paper ink toner cartridge envelope stamp stapler staple paperclip post_it sticky_note
    folder binder ring_binder divider clipboard sellotape tape scissors blu_tack whiteboard
    laminator diary planner officeworks ryman whsmith`,
}
