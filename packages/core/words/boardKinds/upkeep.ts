import { kind } from './kind'

export const BOARDS_FOR_UPKEEP = [
  kind(
    `groceries grocs supermarket food food_shop big_shop weekly_shop kirana market pantry provisions
    messages kai sabzi ration marketing_list palengke mandado shopping_list costco tesco aldi lidl
    asda sainsburys morrisons waitrose ocado dunnes coles woolies woolworths walmart kroger publix
    heb wegmans trader_joes safeway loblaws superstore no_frills pak_n_save paknsave countdown
    new_world checkers pick_n_pay shoprite ntuc fairprice sheng_siong naivas spar commissary wet_market sams_club meijer siopa dmart carrefour lulu 🛒 🥕 🍎 🥦`,
    { food: 30, householdSupplies: 6, drinks: 2, cooking: 2, personalCare: 1 }
  ),
  kind('shop shopping buy to_buy to_get store need 🛍', {
    ...{ food: 22, householdSupplies: 8, drinks: 2, cooking: 1 },
    ...{ personalCare: 3, clothes: 3, stationery: 1, childcare: 1 },
  }),
  kind('target amazon kmart big_w primark to_order online_orders', {
    ...{ householdSupplies: 8, clothes: 6, personalCare: 5, stationery: 3, childcare: 2 },
    ...{ tech: 2, giftsChristmas: 2, decoratingFurniture: 2 },
  }),
  kind('meals recipes cooking dinners dinner_ideas meal_plan kitchen baking food 🍳 🍽', {
    ...{ cooking: 10, food: 6 },
  }),
  kind('home house household place domestic whare ghar casa bahay cottage cabin 🏠 🏡', {
    ...{ homeRepair: 16, cleaningChores: 10, decoratingFurniture: 4, garden: 4, householdHelp: 1 },
    ...{ buildingMaterials: 1, householdSupplies: 1, movingProperty: 1, moneyBills: 2 },
  }),
  kind('flat apartment apt condo unit hdb', {
    ...{ homeRepair: 16, cleaningChores: 8, decoratingFurniture: 4, movingProperty: 6 },
    moneyBills: 2,
  }),
  kind('diy repairs fix fixes maintenance jobs honey_do 🔧 🔨', {
    ...{ homeRepair: 16, decoratingFurniture: 4, buildingMaterials: 4, garden: 5 },
    cleaningChores: 3,
  }),
  kind(
    'reno renovation remodel extension build decorating new_kitchen bto bathroom basement loft conversion',
    { decoratingFurniture: 14, buildingMaterials: 8, homeRepair: 6, clientsQuotes: 1 }
  ),
  kind('helper maid nanny au_pair yaya', { householdHelp: 12, cleaningChores: 4, paperwork: 1 }),
  kind('chores cleaning housework 🧹', { cleaningChores: 16, homeRepair: 2, garden: 1 }),
  kind('garden yard plants outside backyard 🌱 🌻 🪴', { garden: 16, buildingMaterials: 1 }),
  kind('allotment plot veg_patch veggie_patch', {
    garden: 16,
    food: 1.5,
    buildingMaterials: 1,
    volunteering: 0.5,
  }),
  kind('move moving house_move new_house house_hunt house_sale selling relocation pcs', {
    ...{ movingProperty: 16, decoratingFurniture: 2, homeRepair: 2, cleaningChores: 2 },
    ...{ paperwork: 2, moneyBills: 2, tech: 0.5 },
  }),
  kind('rental property tenants airbnb holiday_let bnb lodger buy_to_let duplex', {
    ...{ movingProperty: 14, homeRepair: 4, cleaningChores: 1, taxAccounts: 1 },
  }),
  kind('money bills finance financial budget bank banking payments to_pay 💰 💷 💵 💳', {
    ...{ moneyBills: 24, taxAccounts: 5, paperwork: 1 },
  }),
  kind('tax accounts invoices bookkeeping', { taxAccounts: 12, moneyBills: 4, clientsQuotes: 2 }),
  kind('admin life_admin paperwork forms documents docs adulting', {
    ...{ paperwork: 12, moneyBills: 10, taxAccounts: 3, tech: 2, car: 2, errandsPost: 1 },
  }),
  kind(
    `legal court visa immigration citizenship green_card divorce custody coparenting co_parenting
    coparent estate probate fostering foster adoption`,
    { legalMatters: 14, paperwork: 8, moneyBills: 3 }
  ),
  kind('errands out_and_about town', { errandsPost: 12, householdSupplies: 1, clothes: 1, car: 1 }),
  kind('work office job career shifts ward mahi 💼', {
    ...{ officeWork: 24, clientsQuotes: 5, jobHuntingHiring: 2, softwareDev: 2, marketing: 2 },
  }),
  kind('job_hunt job_search applications', { jobHuntingHiring: 16, officeWork: 2 }),
  kind('business biz photography clients customers freelance studio company quotes consulting', {
    ...{ clientsQuotes: 12, marketing: 6, stockOrders: 4, taxAccounts: 4, officeWork: 4 },
  }),
  kind(
    'etsy orders etsy_shop the_shop side_hustle stall market_stall salon cafe boutique reselling',
    {
      ...{ stockOrders: 12, marketing: 6, clientsQuotes: 6, taxAccounts: 3, officeWork: 2 },
      hobbiesCrafts: 2,
    }
  ),
  kind('bakery bakery_orders cakes cake_orders cake_biz cake_business catering food_truck 🧁', {
    ...{ cakeOrders: 12, stockOrders: 5, clientsQuotes: 5, marketing: 2, taxAccounts: 2 },
    ...{ cooking: 3, parties: 2, wedding: 1 },
  }),
  kind('farm ranch croft smallholding homestead shamba 4h bees herd sheep cattle 🚜', {
    ...{ farm: 20, garden: 1, buildingMaterials: 1, pets: 1 },
  }),
  kind('car van vehicle auto truck ute bakkie motor 🚗 🚐', { car: 16 }),
  kind('pets dog cat puppy pup kitten animals chickens hens chooks 🐶 🐕 🐱 🐾', {
    pets: 16,
    health: 1,
  }),
  kind('horse pony riding stables barn 🐴', { horses: 16, pets: 3, farm: 2, kidsClubsSport: 3 }),
  kind('boat yacht fishing ⛵', { boating: 16, camping: 2, car: 2, waterSports: 1 }),
]
