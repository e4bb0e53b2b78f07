import { kind } from './kind'

const CLUBS = { teamSports: 2, waterSports: 1, danceGymnastics: 1, music: 1, scouts: 0.5 }

export const BOARDS_FOR_PEOPLE = [
  kind(
    `kids children child boys girls twins triplets son daughter kiddos littles weans bairns tamariki
  🧒 👧 👦`,
    {
      ...{ school: 14, kidsClubsSport: 4, ...CLUBS, childcare: 7, exams: 1 },
      ...{ parties: 2, clothes: 3, health: 3, stationery: 0.5, specialNeeds: 0.5 },
    }
  ),
  kind('misc random other someday ideas later', {
    ...{ booksFilms: 4, hobbiesCrafts: 4, outings: 2, self: 2, tech: 2, travel: 1 },
  }),
  kind(
    'school class homework homeschool education teacher skool kura ysgol shule escuela primary 🏫 🎒',
    {
      ...{ school: 24, exams: 2, kidsClubsSport: 1, music: 0.5, childcare: 2, stationery: 1 },
      clothes: 1,
    }
  ),
  kind(
    `exams gcse a_levels highers lc leaving_cert junior_cert matric hsc vce ncea psle boards jee neet
    waec kcse year_12 revision tuition studies`,
    { exams: 14, study: 4, school: 7, collegeApplications: 2, stationery: 1 }
  ),
  kind('college college_apps college_applications uni_apps ucas admissions senior_year', {
    collegeApplications: 16,
    exams: 4,
    study: 3,
    school: 1,
    moneyBills: 1,
  }),
  kind('iep ehcp sen send ndis autism adhd aba therapies speech 504 special_ed therapy_team', {
    specialNeeds: 16,
    school: 4,
    health: 3,
    paperwork: 1,
    officeWork: 1,
  }),
  kind(
    `study uni university course masters degree learning thesis dissertation phd mba
    msc diploma tafe grad_school night_school nursing_school night_class research cert 🎓`,
    { study: 16, exams: 2, collegeApplications: 1, school: 1, officeWork: 2, stationery: 0.5 }
  ),
  kind(`baby toddler bub bubba newborn bump pregnancy little_one 👶 🍼`, {
    childcare: 18,
    health: 4,
    clothes: 1,
  }),
  kind('nursery daycare creche childcare preschool kindy kinder kohanga playgroup', {
    ...{ childcare: 16, school: 7, clothes: 3, health: 1 },
  }),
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
  kind(
    'pta pto pfa committee volunteering charity fundraiser community stokvel chama boosters governors',
    {
      ...{ volunteering: 16, school: 3, parties: 2, officeWork: 2 },
    }
  ),
  kind(
    `church parish chapel ministry mosque masjid temple mandir gurdwara shul synagogue faith deen madrasa quran youth_group
    sunday_school ⛪ 🕌`,
    { faith: 16, volunteering: 6, music: 2 }
  ),
  kind(
    `health medical doctor dr appointments appts meds wellbeing wellness therapy ivf diabetes t1d chemo cancer surgery allergies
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
    appa ammi abbu nani dadi abuela abuelo nonna oma ouma gogo lola ah_ma ah_gong nanay tatay lolo taid nain bubbe teta koro meemaw care`,
    { eldercare: 9, familySocial: 6, health: 6, paperwork: 1 }
  ),
  kind('party birthday bday celebrations reunion 40th 50th 60th 70th 80th 🎉 🎂', {
    ...{ parties: 16, giftsChristmas: 3, outings: 1 },
  }),
  kind('communion confirmation christening baptism mitzvah debut quince quinceanera', {
    ...{ parties: 10, faith: 6, wedding: 3, clothes: 3, personalCare: 1 },
  }),
  kind('eid ramadan diwali cny new_year passover thanksgiving easter', {
    ...{ giftsChristmas: 10, faith: 5, parties: 5, clothes: 1, cooking: 1 },
  }),
  kind('gifts presents christmas xmas wishlist 🎄 🎁', { giftsChristmas: 16, parties: 1 }),
  kind('wedding shaadi nikah 💍', {
    wedding: 16,
    parties: 6,
    clothes: 2,
    travel: 2,
    giftsChristmas: 2,
    familySocial: 1,
    personalCare: 1,
  }),
  kind('read reading books watch films movies tv listen media 📚 🎬', { booksFilms: 16 }),
]
