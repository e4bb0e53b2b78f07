import type { Topic } from './everydayWords'

/** A sort of Board that people keep: what they call it, and how much of it each topic makes up. */
interface BoardKind {
  /** As in the vocabulary, _ joins the words of a phrase. */
  names: string
  topics: Partial<Record<Topic, number>>
}

const kind = (names: string, topics: BoardKind['topics']): BoardKind => ({ names, topics })

/** Model-written. A name that isn't here is looked up in the vocabulary. */
export const BOARD_KINDS: BoardKind[] = [
  kind(
    `groceries supermarket food food_shop big_shop weekly_shop kirana market pantry provisions
    costco tesco aldi lidl coles woolies woolworths walmart 🛒 🥕 🍎 🥦`,
    { food: 30, householdSupplies: 6, drinks: 2, cooking: 2, personalCare: 1 }
  ),
  kind('shop shopping shopping_list buy to_buy to_get store 🛍', {
    ...{ food: 24, householdSupplies: 7, drinks: 2, cooking: 1 },
    ...{ personalCare: 2, clothes: 3, stationery: 1 },
  }),
  kind('meals recipes cooking dinners dinner_ideas meal_plan kitchen baking food 🍳 🍽', {
    ...{ cooking: 10, food: 6 },
  }),
  kind('school class homework education pta teacher 🏫 🎒', {
    ...{ school: 24, kidsClubsSport: 2, childcare: 2, stationery: 1, study: 1 },
  }),
  kind('kids children child boys girls twins son daughter kiddos littles weans bairns 🧒 👧 👦', {
    ...{ school: 12, kidsClubsSport: 8, childcare: 8, parties: 2, clothes: 2, health: 2 },
  }),
  kind('baby toddler nursery daycare creche childcare preschool kindy kinder bub newborn 👶 🍼', {
    ...{ childcare: 16, school: 3, health: 2, clothes: 1 },
  }),
  kind('activities clubs sport lessons extracurriculars football soccer hockey ⚽', {
    ...{ kidsClubsSport: 16, fitness: 1, outings: 1 },
  }),
  kind('study uni university college course masters degree learning 🎓', { study: 12, school: 2 }),
  kind('home house household flat apartment condo place domestic 🏠 🏡', {
    ...{ homeRepair: 16, cleaningChores: 10, decoratingFurniture: 4, garden: 4 },
    ...{ buildingMaterials: 1, householdSupplies: 1, movingProperty: 1, moneyBills: 1 },
  }),
  kind('diy repairs fix fixes maintenance odd_jobs honey_do house_projects house_jobs 🔧 🔨', {
    ...{ homeRepair: 16, decoratingFurniture: 4, buildingMaterials: 4, garden: 2 },
    cleaningChores: 2,
  }),
  kind('reno renovation remodel extension build decorating new_kitchen', {
    ...{ decoratingFurniture: 12, buildingMaterials: 8, homeRepair: 7, clientsQuotes: 1 },
  }),
  kind('chores cleaning housework 🧹', { cleaningChores: 16, homeRepair: 2, garden: 1 }),
  kind('garden yard allotment plants outside backyard 🌱 🌻 🪴', { garden: 16 }),
  kind('move moving house_move new_house rental property', {
    ...{ movingProperty: 12, decoratingFurniture: 2, homeRepair: 2, paperwork: 1 },
  }),
  kind('health medical doctor dr appointments appts meds wellbeing wellness 💊 🩺 🏥', {
    ...{ health: 24, fitness: 2 },
  }),
  kind('fitness gym exercise running training workouts 💪 🏃', { fitness: 16, health: 1 }),
  kind('personal me myself self mine self_care me_time', {
    ...{ self: 6, health: 6, personalCare: 6, fitness: 6, booksFilms: 4, hobbiesCrafts: 2 },
    ...{ paperwork: 3, clothes: 2, jobHuntingHiring: 1, familySocial: 1 },
  }),
  kind('money bills finance financial budget bank banking payments 💰 💷 💵 💳', {
    ...{ moneyBills: 24, taxAccounts: 5, paperwork: 1 },
  }),
  kind('tax accounts invoices bookkeeping', { taxAccounts: 12, moneyBills: 4, clientsQuotes: 2 }),
  kind('admin life_admin paperwork forms documents docs adulting legal', {
    ...{ paperwork: 12, moneyBills: 10, taxAccounts: 3, tech: 2, car: 2, errandsPost: 1 },
  }),
  kind('errands out_and_about town', { errandsPost: 12, householdSupplies: 1, clothes: 1, car: 1 }),
  kind('work office job career 💼', {
    ...{ officeWork: 24, clientsQuotes: 5, jobHuntingHiring: 2, softwareDev: 2, marketing: 2 },
  }),
  kind('business biz clients customers freelance side_hustle studio company quotes etsy', {
    ...{ clientsQuotes: 12, marketing: 6, stockOrders: 5, taxAccounts: 4, officeWork: 4 },
  }),
  kind('car van vehicle auto truck ute motor 🚗 🚐', { car: 16 }),
  kind('pets dog cat puppy animals 🐶 🐕 🐱 🐾', { pets: 16 }),
  kind('plans events calendar social upcoming', {
    ...{ outings: 12, travel: 7, parties: 7, familySocial: 3, wedding: 2, camping: 1 },
    giftsChristmas: 2,
  }),
  kind('fun weekend outings days_out adventures things_to_do leisure date_night', {
    ...{ outings: 16, travel: 3, camping: 3, parties: 2, booksFilms: 2, hobbiesCrafts: 2 },
  }),
  kind('travel trip holiday vacation hols getaway ✈ 🏖 🌴', { travel: 20, camping: 2, outings: 2 }),
  kind('camping camping_trip ⛺', { camping: 12, travel: 4, outings: 1 }),
  kind('family fam relatives friends people whanau', {
    ...{ familySocial: 14, giftsChristmas: 3, parties: 3, outings: 3, wedding: 2, travel: 2 },
    ...{ eldercare: 1, childcare: 1, communityFaith: 1 },
  }),
  kind('mum mom dad mam parents gran grandma grandad nana', {
    ...{ eldercare: 8, familySocial: 6, health: 4, paperwork: 1 },
  }),
  kind('party birthday celebrations 🎉 🎂', { parties: 16, giftsChristmas: 4, outings: 1 }),
  kind('gifts presents christmas xmas wishlist 🎄 🎁', { giftsChristmas: 16, parties: 1 }),
  kind('wedding 💍', { wedding: 12, parties: 4 }),
  kind('read reading books watch films movies tv listen media 📚 🎬', { booksFilms: 16 }),
]
