import type { Topic } from './everydayWords'

/** A sort of Board that people keep: what they call it, and how much of it each topic makes up. */
interface BoardKind {
  /** As in the vocabulary, _ joins the words of a phrase. */
  names: string
  topics: Partial<Record<Topic, number>>
}

const kind = (names: string, topics: BoardKind['topics']): BoardKind => ({ names, topics })

const CLUBS = { teamSports: 2, waterSports: 1, danceGymnastics: 1, music: 1, scouts: 0.5 }

/** Model-written. A name that isn't here is looked up in the vocabulary. */
export const BOARD_KINDS: BoardKind[] = [
  kind(
    `kids children child boys girls twins triplets son daughter kiddos littles weans bairns tamariki
  🧒 👧 👦`,
    {
      ...{ school: 14, kidsClubsSport: 4, ...CLUBS, childcare: 7, exams: 1 },
      ...{ parties: 2, clothes: 3, health: 3, stationery: 0.5 },
    }
  ),
  kind('misc random other someday ideas later', {
    ...{ booksFilms: 4, hobbiesCrafts: 4, outings: 2, self: 2, tech: 2, travel: 1 },
  }),
  kind(
    `groceries grocs supermarket food food_shop big_shop weekly_shop kirana market pantry provisions
    messages kai sabzi ration marketing_list palengke mandado shopping_list costco tesco aldi lidl
    asda sainsburys morrisons waitrose ocado dunnes coles woolies woolworths walmart kroger publix
    heb wegmans trader_joes safeway loblaws superstore no_frills pak_n_save paknsave countdown
    new_world checkers pick_n_pay shoprite ntuc fairprice dmart carrefour lulu 🛒 🥕 🍎 🥦`,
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
  kind('school class homework homeschool education teacher skool kura primary 🏫 🎒', {
    ...{ school: 24, exams: 2, kidsClubsSport: 1, music: 0.5, childcare: 2, stationery: 1 },
    clothes: 1,
  }),
  kind(
    `exams gcse a_levels lc leaving_cert junior_cert matric hsc vce ncea psle boards jee neet waec
    kcse ucas college_apps college_applications senior_year year_12 revision tuition`,
    { exams: 14, study: 5, school: 5, stationery: 1 }
  ),
  kind(
    `study studies uni university college course masters degree learning thesis dissertation phd mba
    msc diploma tafe grad_school night_school nursing_school night_class research cert 🎓`,
    { study: 16, exams: 3, school: 1, officeWork: 2, stationery: 0.5 }
  ),
  kind(
    `baby toddler nursery daycare creche childcare preschool kindy kinder bub bubba newborn bump
    pregnancy little_one 👶 🍼`,
    { childcare: 18, school: 1, health: 4, clothes: 1 }
  ),
  kind('activities clubs sport lessons extracurriculars after_school enrichment extramurals', {
    ...{ kidsClubsSport: 8, ...CLUBS, fitness: 0.5 },
  }),
  kind(
    `football soccer footy rugby cricket netball hockey basketball baseball softball volleyball
    lacrosse tennis gaa hurling little_league coaching u8 u9 u10 u11 u12 u13 u14 ⚽ 🏒 🏀 ⚾`,
    { teamSports: 14, kidsClubsSport: 12, volunteering: 1, fitness: 1, clothes: 1 }
  ),
  kind('swim swimming swim_team swim_club nippers surf surf_club rowing sailing 🏊', {
    ...{ waterSports: 14, kidsClubsSport: 10, volunteering: 2 },
  }),
  kind('dance dancing ballet gymnastics cheer skating drama', {
    ...{ danceGymnastics: 14, kidsClubsSport: 10, clothes: 1 },
  }),
  kind('music band choir piano violin orchestra gigs 🎵', { music: 16, kidsClubsSport: 4 }),
  kind('scouts cubs beavers brownies guides troop girl_scouts', {
    ...{ scouts: 12, camping: 5, kidsClubsSport: 4, volunteering: 4 },
  }),
  kind('pta pto pfa committee volunteering charity fundraiser community governors', {
    ...{ volunteering: 16, school: 3, parties: 2, officeWork: 2 },
  }),
  kind(
    `church parish chapel ministry mosque masjid temple mandir gurdwara shul synagogue faith deen
    sunday_school ⛪ 🕌`,
    { faith: 16, volunteering: 6, music: 2 }
  ),
  kind('home house household place domestic whare ghar casa bahay cottage cabin 🏠 🏡', {
    ...{ homeRepair: 16, cleaningChores: 10, decoratingFurniture: 4, garden: 4 },
    ...{ buildingMaterials: 1, householdSupplies: 1, movingProperty: 1, moneyBills: 2 },
  }),
  kind('flat apartment apt condo unit hdb', {
    ...{ homeRepair: 16, cleaningChores: 8, decoratingFurniture: 4, movingProperty: 6 },
    moneyBills: 2,
  }),
  kind('diy repairs fix fixes maintenance odd_jobs honey_do 🔧 🔨', {
    ...{ homeRepair: 16, decoratingFurniture: 4, buildingMaterials: 4, garden: 2 },
    cleaningChores: 2,
  }),
  kind(
    'reno renovation remodel extension build decorating new_kitchen bathroom basement loft conversion',
    { decoratingFurniture: 14, buildingMaterials: 8, homeRepair: 6, clientsQuotes: 1 }
  ),
  kind('chores cleaning housework 🧹', { cleaningChores: 16, homeRepair: 2, garden: 1 }),
  kind('garden yard allotment plot plants outside backyard veg_patch 🌱 🌻 🪴', {
    ...{ garden: 16, buildingMaterials: 0.5 },
  }),
  kind('move moving house_move new_house house_hunt house_sale relocation pcs', {
    ...{ movingProperty: 14, decoratingFurniture: 2, homeRepair: 1, paperwork: 2 },
  }),
  kind('rental property tenants airbnb holiday_let buy_to_let duplex', {
    ...{ movingProperty: 14, homeRepair: 4, cleaningChores: 1, taxAccounts: 1 },
  }),
  kind(
    `health medical doctor dr appointments appts meds wellbeing wellness therapy ivf diabetes
    hospital treatment 💊 🩺 🏥`,
    { health: 24, fitness: 2 }
  ),
  kind('fitness gym exercise running training workouts marathon half_marathon cycling 💪 🏃', {
    ...{ fitness: 16, health: 1 },
  }),
  kind('personal me myself self mine self_care me_time', {
    ...{ self: 6, health: 6, personalCare: 6, fitness: 6, booksFilms: 4, hobbiesCrafts: 2 },
    ...{ paperwork: 3, clothes: 2, jobHuntingHiring: 1, familySocial: 1 },
  }),
  kind('money bills finance financial budget bank banking payments to_pay 💰 💷 💵 💳', {
    ...{ moneyBills: 24, taxAccounts: 5, paperwork: 1 },
  }),
  kind('tax accounts invoices bookkeeping', { taxAccounts: 12, moneyBills: 4, clientsQuotes: 2 }),
  kind('admin life_admin paperwork forms documents docs adulting', {
    ...{ paperwork: 12, moneyBills: 10, taxAccounts: 3, tech: 2, car: 2, errandsPost: 1 },
  }),
  kind('legal visa immigration citizenship divorce custody coparenting co_parenting estate', {
    ...{ paperwork: 16, moneyBills: 2 },
  }),
  kind('errands out_and_about town', { errandsPost: 12, householdSupplies: 1, clothes: 1, car: 1 }),
  kind('work office job career shifts ward mahi 💼', {
    ...{ officeWork: 24, clientsQuotes: 5, jobHuntingHiring: 2, softwareDev: 2, marketing: 2 },
  }),
  kind('job_hunt job_search applications', { jobHuntingHiring: 16, officeWork: 2 }),
  kind('business biz clients customers freelance studio company quotes consulting', {
    ...{ clientsQuotes: 12, marketing: 6, stockOrders: 4, taxAccounts: 4, officeWork: 4 },
  }),
  kind('etsy orders etsy_shop the_shop side_hustle stall market_stall salon cafe bakery boutique', {
    ...{ stockOrders: 12, marketing: 6, clientsQuotes: 6, taxAccounts: 3, officeWork: 2 },
    hobbiesCrafts: 2,
  }),
  kind('farm ranch croft smallholding homestead shamba herd sheep cattle 🚜', {
    ...{ farm: 20, garden: 1, buildingMaterials: 1, pets: 1 },
  }),
  kind('car van vehicle auto truck ute bakkie motor 🚗 🚐', { car: 16 }),
  kind('pets dog cat puppy pup kitten animals horse pony chickens chooks 🐶 🐕 🐱 🐾', {
    pets: 16,
  }),
  kind('plans events calendar social upcoming', {
    ...{ outings: 12, travel: 7, parties: 7, familySocial: 3, wedding: 2, camping: 1 },
    giftsChristmas: 2,
  }),
  kind('fun weekend outings days_out adventures things_to_do leisure date_night', {
    ...{ outings: 16, travel: 3, camping: 3, parties: 2, booksFilms: 2, hobbiesCrafts: 2 },
  }),
  kind('travel trip holiday vacation vacay hols getaway umrah hajj ✈ 🏖 🌴', {
    ...{ travel: 20, camping: 2, outings: 2, paperwork: 1 },
  }),
  kind('camping camping_trip caravan camper ⛺', { camping: 12, travel: 4, outings: 1 }),
  kind('family fam relatives friends people whanau back_home in_laws', {
    ...{ familySocial: 14, giftsChristmas: 3, parties: 3, outings: 3, wedding: 2, travel: 2 },
    ...{ eldercare: 1, childcare: 1, faith: 1 },
  }),
  kind(
    `mum mom dad mam mummy mama papa parents gran granny grandma grandad grandpa nan nana pop amma
    appa ammi abbu nani dadi abuela abuelo nonna oma ouma gogo lola ah_ma care`,
    { eldercare: 9, familySocial: 6, health: 6, paperwork: 1 }
  ),
  kind('party birthday bday celebrations reunion 40th 50th 60th 70th 80th 🎉 🎂', {
    ...{ parties: 16, giftsChristmas: 3, outings: 1 },
  }),
  kind('communion confirmation christening baptism mitzvah quince quinceanera', {
    ...{ parties: 10, faith: 6, wedding: 3, clothes: 3, personalCare: 1 },
  }),
  kind('eid ramadan diwali cny new_year passover thanksgiving easter', {
    ...{ giftsChristmas: 10, faith: 5, parties: 5, clothes: 1, cooking: 1 },
  }),
  kind('gifts presents christmas xmas wishlist 🎄 🎁', { giftsChristmas: 16, parties: 1 }),
  kind('wedding shaadi nikah 💍', { wedding: 14, parties: 6, clothes: 2 }),
  kind('read reading books watch films movies tv listen media 📚 🎬', { booksFilms: 16 }),
]
