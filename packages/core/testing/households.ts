// Four imagined parents' thoughts, written and labelled by a language model. The suggester was
// fitted to these too, so they guard against regressions; held-out ones are in householdDiaries.

interface Household {
  /** By Board name, 45 thoughts that its owner would file there. */
  boards: Record<string, string[]>
  /** Thoughts that belong in none of those Boards. */
  unrelated: string[]
}

const list = (text: string): string[] => text.trim().split(/\s*[|\n]\s*/)

export const HOUSEHOLDS: Household[] = [
  {
    boards: {
      Groceries: list(`
milk | eggs, the 18 pack | Goldfish for lunches | rotisserie chicken | paper towels from Costco
bananas (green ones) | coffee creamer!! | taco stuff for Tuesday | Uncrustables | out of ketchup
string cheese | 2 lbs ground turkey | milk and bread
Honey Nut Cheerios, not the store brand they can tell | dishwasher pods | apples + peanut butter
Trader Joe's orange chicken x2 | baby carrots and ranch | Owen wants the blue Gatorade | butter
canned pumpkin before they sell out | tortillas | applesauce pouches
chili - kidney beans, crushed tomatoes, sour cream | trash bags | more creamer | frozen waffles
deli turkey and provolone | strawberries if they're not $7
Costco run: TP, olive oil, nuggets, granola bars | chicken broth | oat milk for Dan
brown sugar, choc chips, vanilla | eggs | ginger ale and saltines | something green for dinner
mac n cheese | Lucy will only eat the vanilla yogurt now | onions garlic potatoes
bagels & cream cheese | use Kroger coupon for Tide | spaghetti sauce | we need milk AGAIN
clementines | shredded cheddar big bag`),
      'Kids School': list(`
Emma needs a 1.5 inch binder and dividers | meet the teacher Aug 19 5:30
fill out emergency cards x3 | put money on lunch accounts | label Lucy's nap mat
Owen's bus is #14 this year | join PTA | picture day Thursday, find Owen's collared shirt
sign reading log | email Mrs. Alvarez about moving his seat | Chromebook insurance form
library books go back Wed | Lucy show and tell, something that starts with D
early release Friday 12:45!! | pumpkin patch permission slip + $12
conference signup https://signup.example/maplewood-fall
Emma missing 2 assignments in math, check portal | book fair money | practice spelling words
background check so I can chaperone | spirit week: Mon pjs, Tues crazy hair, Wed jersey
check lost and found for gray hoodie | preschool tuition due on the 1st
I signed up for napkins and juice for the class party | poster board for Emma's Egypt project
send absence note for Owen | ask about reading intervention group | picture retakes 11/6
canned food drive ends Friday | no school Veterans Day | clarinet reeds for band
extra clothes for Lucy's cubby | Mrs. Alvarez is asking for Kleenex and wipes
sign Emma's science test | winter concert 6:30, black pants white top | teacher gift cards
multiplication flash cards | kindergarten registration opens Jan 15 | 100th day shirt
science fair topic due Monday | order yearbooks
Owen's headphones broke, needs new pair for class | 24 valentines no candy allowed
talk to counselor re 7th grade electives | field trip Tues needs sack lunch`),
      'House Projects': list(`
change furnace filter 16x25x1 | upstairs toilet keeps running | paint samples for the hallway
get 3 quotes on the fence | clean out garage before it gets cold
anchor Lucy's dresser to the wall | recaulk kids tub | Dan - gutters
smoke detector chirping in basement | mudroom bench idea https://homeideas.example/mudroom-cubbies
Home Depot: spackle, sandpaper, painters tape | garage door making that noise again | pantry bins
schedule sprinkler blowout | patch hole behind Owen's door | Agreeable Gray or Alabaster??
fence guy coming Tues between 10 and 12 | dryer vent cleaning
measure living room windows for blinds | replace porch light | power wash deck
dishwasher not draining | hang the family pics finally | weather stripping back door
plant tulip bulbs | HOA approval for fence | new rug for playroom 8x10
call plumber about water heater | cover patio furniture | kitchen drawer is off the track
touch up baseboards | closet shelves for Emma's room
water spot on dining room ceiling, is it bigger? | furnace tune up | black cabinet pulls, need 26
haul old crib and couch out of basement | bunk beds vs trundle | mouse traps for garage
second coat in hallway | ice maker broken | steam clean stairs carpet
ask Kristen who did their backsplash | test sump pump | mulch for front beds | fix gate latch`),
      'Dr appts & meds': list(`
schedule Lucy's 4 yr well check | refill Owen's inhaler | dentist all 3 kids Sept 9 at 3:15
Emma sports physical | book my annual, way overdue | ask Dr. Patel about Lucy's eczema | flu shots
pick up rx at Walgreens | children's Zyrtec | ortho consult for Emma | Lucy 36 lbs for dosing
new insurance card to pediatrician | Owen has a cavity, schedule filling
Motrin at 2:10am, temp 102.4 | strep test results, call back | amoxicillin 2x a day thru the 18th
mammogram | Dan needs to get that mole looked at | eye exam, Emma is squinting
get asthma action plan signed | reschedule my cleaning | fasting labs Friday 7:30
allergist referral | urgent care bill looks wrong, call Aetna | refill my thyroid med
thermometer battery | Emma's glasses are ready | ear recheck in 2 wks
print shot records https://mychart.example/immunizations | Aquaphor and hydrocortisone
stop Zyrtec 5 days before allergy testing | spacers go in 12/3 | use up FSA by Dec 31
is Lucy's snoring normal? ask | kids vitamins | braces on Dec 10 8am | PT for my shoulder
ENT can't see her til Feb, get on cancellation list | new spacer for inhaler | Dan derm appt 1/14
dental wax | message Dr. Patel about the cough | broken bracket call ortho | Tylenol is expired
Owen 9 year checkup`),
      'Christmas 🎄': list(`
Owen - Lego Ninjago dragon | book mini session for card photos
Emma wants a Stanley, the lilac one | matching pjs before sizes are gone
Mom - digital picture frame | are we drawing names for cousins this year?
Lucy dollhouse https://toys.example/wooden-dollhouse | budget $200 per kid and STICK TO IT
Dan mentioned a meat thermometer | Polar Express tickets | order cards, 75
where did I hide the elf | advent calendars x3
stocking stuffers: chapstick, Pokemon cards, bath bombs | Target Black Friday scooter deal
get Aunt Carol's new address | slippers for Dad size 11 | tree farm Saturday after Thanksgiving
half the lights are dead, 3 more strands | MOVE THE ELF | Santa pics at the mall
Emma Sephora gift card | separate wrapping paper for Santa
angel tree - girl age 6, coat and Barbie | stamps for cards | cookie exchange 12/14, 4 dozen
what to get Dan's parents | Lucy's red dress still fit? | white elephant gift under $25
mail Katie's box by the 15th | kids letters to Santa | gifts hidden in blue suitcase don't forget
tape, tags, bows | drive around and see lights w cocoa | order the ham
Owen has 2 fewer presents than the girls | AA batteries for the toys
Christmas Eve service 4pm get there early | something for the mailman | move elf
build dollhouse BEFORE the 24th | cinnamon rolls for Christmas morning | reindeer food
return Dan's sweater | next year start earlier, ornaments are in the green tubs`),
    },
    unrelated: list(`
oil change on the van | text Jen back | cancel Paramount+ | book club is reading The Women
Biscuit grooming appt | renew my license | soccer Saturday 9am field 4
find a sitter for the 22nd | send Mark the Q3 numbers | Lucy called the moon a night ball
Amazon return at Kohl's | highlights w Tasha | Venmo Steph $18
beach house for June? https://rentals.example/gulf-shores | call Grandma
passwords, get one of those apps | that podcast Amy was talking about
anniversary dinner reservation | Owen needs bigger cleats | pay Visa | try the 6am barre class
back up phone photos | jury duty postponement | dance recital costume fee
meal train for the Hendersons | W-2s to the tax guy | tooth fairy!!! | update resume
tire pressure light is on | RSVP Mason's party at the trampoline park | heartworm pill for the dog
black jeans that actually fit | vote Tuesday | Girl Scout cookie booth shift
raise 529 contribution | dry cleaning | sympathy card for Linda | watch the new season of The Bear
swim lesson signups open at 7am | I need one day where nobody needs anything`),
  },
  {
    boards: {
      Supermarket: list(`
Blue top x2 | nappies size 5 | Weet-Bix | bananas, heaps | mince | wipes | Marmite
kumara and a pumpkin | coffee beans | yoghurt suckies | Tasty cheese 1kg if on special
bread, Vogels for us and the soft stuff for them | frozen peas | loo paper | sausages
rice crackers plain ones | milk | tinned tomatoes x4 | little boxes of raisins | dishwash liquid
Whittakers for Hana | chicken thighs | fish fingers | Pak n Save - oats, pasta, tuna, rice | eggs
avos are cheap | Watties spaghetti | night nappies | crunchy peanut butter Pics | mandarins
butter (second mortgage) | wraps, capsicum, cucumber | box of hazys | laundry powder sensitive
frozen blueberries | tomato sauce refill | coconut cream and curry paste | milk bread bananas
Milo | click and collect 4pm, add hummus | ham | broccoli, we live in hope
onion soup and reduced cream | ice blocks | more wipes`),
      'Kindy + daycare': list(`
Name Arlo's gumboots | spare undies in kindy bag | Isla settling visit Tues 9.30
20 hours ECE form to sign | daycare needs more nappies for Isla | wet bag hasn't come home
kindy closed Friday teacher only day | pay daycare invoice
tell Whaea Mere that Nana is picking up | no nuts in lunchbox, got told off
Matariki breakfast 7am bring a plate | photo of the whanau for the wall
ask them to cap Isla's nap at 1.5 hrs | working bee Sat morning
save egg cartons and boxes for kindy | Arlo's pepeha, check the maunga with Hana's mum
gastro going round, 48 hr rule | reply to Storypark post | cheese roll fundraiser orders due
I'm on pickup Wed and Thurs | sign incident form, Isla bit someone
FamilyBoost claim, upload the invoices | can we swap Monday for Friday next term
parent help for farm trip | drink bottle left in the sandpit | gold coin for pyjama day
give office the immunisation cert | return the borrowed trackpants
kindy photos order https://photos.example/kowhai-kindy | our turn to make the playdough
catch up with Jess about how Arlo's going at mat time | fees going up from October
bring sleep sack home to wash | kindy disco 5.30 | sunhats compulsory term 4
Isla moving up to the Tui room | add Grandad to pickup list | sell raffle tickets
Arlo wants to take the cicada shell to show | sunscreen permission form
committee AGM, do not volunteer for treasurer | card for Jess, last day Friday
daycare shut 23 Dec to 6 Jan | end of year picnic | confirm days for next year`),
      'Jobs round home': list(`
Clear the spouting | stair gate is loose | order firewood, 3 cube | clean heat pump filters
mow lawns if it ever dries out | latch for the cupboard under sink
Mitre 10 - deck screws, CRC, no more gaps | ranch slider sticking | mould on bathroom ceiling
chimney sweep | strap bookshelf to wall | tip run | laundry tap dripping
restring the washing line | sparky for the outside light | lower Isla's cot | stack wood
waterblast the path, slippery as | prune the feijoa | draught stop for front door
gib patch in hallway | cover for the sandpit, cat's been in it | underfloor insulation quote
borrow Dave's ladder | rat in the ceiling?? | talk to neighbour re going halves on the fence
blackout blind kids room | swap BBQ gas bottle | hot water cylinder overflow leaking
compost for vege garden | smoke alarm batteries | sand and paint window sills | mower blades
peg down the tramp before the wind | self closing hinge for driveway gate | lawns
Resene test pots for spare room | crayon off the lounge wall | sort out the shed
stain deck Labour weekend | get tomatoes in | shower draining slow
put up shade sail https://diy.example/shade-sail-fixings | weedeater line
replace rotten board on back steps`),
      Work: list(`
Timesheet | ring Craig about the culvert levels | send Priya the revised drawings
site visit Rolleston Thurs 8am | fee proposal for Harris subdivision | chase council on the RFI
Site Safe card expires August | check Tom's stormwater calcs | mileage claim
move Monday standup, clashes with drop off | geotech report still not in | invoice stage 2
new steel caps, get PO | book pool ute for Wed | ask Sandra about 9 day fortnight
PS4 for the retaining wall | log CPD hours | tender closes 4pm Friday
laptop keeps dropping VPN, ring IT | put in sick leave for Tues | as-builts from the surveyor
prep for performance review | minutes from the client meeting | variation for the extra earthworks
my shout for morning tea | timesheet!!
read updated code of practice https://standards.example/land-development
grad interviews, look at CVs | Craig says pour pushed to next week
traffic management plan sign off | flights for Wellington conference
upload site photos to job folder | resource consent conditions, check no. 14
Harris wants costs by Monday | write up near miss | slides for lunchtime talk
peer review for Priya | are we over budget on Lincoln Rd | pre-seal inspection 7.30
expenses, find the parking receipt | reference for Tom | leave request for January
defects list to contractor | handover notes before shutdown | set out of office`),
      'Summer camping trip': list(`
Book Kaiteriteri before it fills up | dates 4-11 Jan? | see if Mike and Steph are keen
bigger tent, watch Trade Me | powered site close to the toilets | deposit paid, rest due 1 Dec
borrow Dad's trailer | will portacot fit in the tent | airbed has a slow leak | kids life jackets
roof box https://gear.example/roofbox-420 | decent chilly bin | break the drive at Murchison
sandfly stuff ok for under 2s | head torches | Macpac sale sleeping bag for Arlo
practice night on the back lawn | gas canisters for cooker
water taxi to Abel Tasman, are kids free | rash tops and reef shoes | extra pegs and a mallet
who feeds the cat while we're away | camp chairs x2 | download Bluey for the car
flexi tub as a bath | Mike's bringing the gazebo | easy camp dinners list
take the front pack or the backpack carrier | reproof the fly
camp power lead needs to be the blue plug | solar fairy lights for the guy ropes
tide times for Split Apple Rock | balance bike + helmet | first aid kit with Pamol
rainy day plan Motueka or Nelson | buckets and spades | fishing rod, might get 10 mins
portable white noise | tarp and rope | pay campground balance
freeze bolognese and water bottles for chilly bin | leave by 6 so they sleep
spew bucket for Lewis Pass | pack the potty | rebook same site for next year`),
    },
    unrelated: list(`
WOF due on the Outlander | Mortgage refix in Sept, ring broker | Hana's birthday - earrings?
ring Mum | Plunket appt Isla 18 months | touch subs | haircut | ABs kick off 7.05
check KiwiSaver fund | cat flea treatment | Arlo said his legs have run out of batteries
sell the capsule | physio for knee, ACC number | library books overdue | compare power companies
suit for Ben's wedding | date night, ask Nana to babysit | rego | Parkrun Saturday? | cancel Neon
rates due 15th | B4 School Check booking | new jandals
podcast on toddler sleep https://listen.example/ep-88 | we really need to do wills | owe Dave $40
bike needs brake pads | passport expired | Father's Day something for Dad
swimming lessons re-enrol | digger cake for Arlo's 4th | dentist, been 3 years
phone screen repair | quiz night Tuesday at the pub | print some photos for Gran
contents insurance went up again | get the guitar out again | give blood
turn Isla's car seat or wait till 2? | Six60 presale Thursday`),
  },
  {
    boards: {
      'Shopping list': list(`
Maize meal 5kg | milk 6 pack long life | rooibos | Woolies chicken for tonight | brown bread x2
Handy Andy and Jik | boerewors | tomatoes, onions, green pepper | Jungle Oats | Sunlight liquid
amasi | Mrs Balls | lunchbox juices and Tinkies | mince 1kg | eggs 30 tray
Sixty60 order - yoghurt, apples, cheese | Omo and Sta-soft | butternut + spinach | Rajah mild
toilet paper 18s | cooking oil | samp and beans | Oros | Black Cat smooth
charcoal and firelighters | naartjies | Makro month end: rice, sugar, flour, tinned stuff
Lucky Star pilchards | bread and milk | Ouma rusks | chicken braai pack | black bags
Koo baked beans and chakalaka | coffee, Jacobs if on special | viennas | oxtail for Sunday
Aromat | beetroot, mayo, cabbage | Ultramel and jelly | Doom | 2 minute noodles | Rama
potatoes 7kg | stock cubes | Weet-Bix finished again`),
      Office: list(`
Send Pieter the headcount report | EE committee agenda | shortlist for the payroll admin role
1:1 with Naledi move to Thurs | payroll changes cut off 18th | WSP/ATR due end April
book boardroom for induction | disciplinary hearing Tues 10:00, need a chair
follow up reference checks | approve team leave | slides for Exco | CCMA date, prepare bundle
BEE auditors want training invoices | offer letter for Yusuf | update hybrid work policy
access card not working | flights to Durban branch 14th | exit interview Charmaine
POPIA training https://learn.example/popia-refresher | salary benchmarking, ask Anil
union meeting prep | learnership contracts to be signed | claim Uber and Gautrain from Durban trip
remind managers mid year reviews are due | wellness day quotes
collection for Charmaine's farewell | Yusuf starts 1st, laptop and email
log ticket Teams keeps crashing | job spec for warehouse supervisor | my own KPIs!!
call labour lawyer re settlement | overtime query from night shift | Naledi maternity cover
training budget to Pieter by Fri | Heritage Day lunch for staff
engagement survey results summary | renew SABPP membership | fix organogram
long service awards list | raise my grading with Pieter | venue for year end function
probation review Yusuf | board pack HR section | send December shutdown memo
block Friday morning NO meetings`),
      'Lesedi & Kabelo school': list(`
Cover books, need more plastic | Kabelo grey shorts 8-9 | Pritt x4 and flip files | aftercare form
label everything | Lesedi netball trials Wed | parents evening 18:00 in the hall
civvies Friday R10 | sign homework diary | tuckshop card top up
interhouse athletics, Kabelo is in blue house | Afrikaans mondeling - my troeteldier
indemnity for Maropeng outing | email Mrs Naidoo about maths mark | Toughees size 4 for Lesedi
tell Malume Joe no transport Thursday | Gr 6 test timetable https://school.example/gr6/term2
winter tracksuits from the uniform shop | Kabelo lost his jersey AGAIN
NS project, build a water filter | cake sale 24 cupcakes | isiZulu spelling test Monday
shin pads for mini soccer | school fees statement, ask bursar about the extra R450
find a maths tutor | break up Friday at 11 | download reports from d6
Mandela Day, each child brings a blanket | Kabelo reader must go back | away match, fetch at 16:30
choir eisteddfod, full uniform with blazer | Grade 6 camp deposit
Entrepreneurs day what can she sell | teacher suggests OT assessment for his handwriting
print pictures of Ndebele houses | swimming cap and costume for PE | concert tickets x4
Kabelo is a zebra in the concert | high school open days, start looking | re-registration form
study timetable for exams | R100 to class mom for teacher's gift | prize giving 26 Nov
hand in textbooks | order next year's stationery packs`),
      'Money matters': list(`
Stokvel R1000 by the 3rd | pay Gloria + taxi money | City of Joburg bill is estimated again
send Mama R1500 | buy electricity | what is this R189 debit order | levies going up in March
top up TFSA before end Feb | funeral policy add Rakgadi | close Truworths account
car insurance quotes | Gloria UIF | pay extra R500 into bond
medical aid savings finished already | downgrade DStv | sit with Thabo and do the budget
credit card due 25th | Sipho still owes me R800 | use eBucks | IRP5 and medical tax certificate
eFiling, check the auto assessment | stokvel | RA statement from Old Mutual
ewallet for the gardener | SARS wants supporting docs | balloon payment on the Polo, when exactly
submit Discovery claim | emergency fund goal R30k | traffic fine R500 https://fines.example/pay
bank charges, compare Capitec | refund came! half to credit card | update beneficiaries
burial society R250 | meet financial advisor Thurs | education policy for the kids, worth it?
rates | reverse the double payment at Engen | gap cover | ask FNB for a better interest rate
check credit score | Vodacom contract ends Oct, go cheaper | send Mama money for electricity
Gloria's December bonus | stokvel payout 5 Dec | put away for Januworry`),
      "Mama's 70th": list(`
Date - Sat 27 Sept? | start WhatsApp group without Mama | hall or tent at home
guest list, ask Rakgadi who we can't leave out | R3000 from each sibling
caterer quote for 100 people | colours purple and gold | ask Moruti to open in prayer
stretch tent and chairs quote | collect old photos for slideshow
dressmaker needs her measurements | seshweshwe 6 metres
invite design https://cards.example/seventy-gold | Sipho to price a sheep
cake, 2 tiers, she likes fruit cake | who is MC | deposit to decor lady
invite her old nursing friends | photographer, Zanele's cousin?
hire a Quantum for the Mafikeng family | playlist: Letta Mbulu, Rebecca, Hugh Masekela
gift - Cape Town trip from all of us | grandkids to do a poem | mobile toilet and fridge
tell the neighbours about the street | RSVPs at 118 eish
caterer menu: ting, dumpling, beef stew, 3 salads | write my speech
manyano ladies want to sing an item | book B&B for Malume and his wife | sound system + mic
dress fitting Saturday 11 | who is making the gemmer | thank you favours, small candles
sugar free dessert for Mama and the aunties | print programmes | 70 balloons, the big gold numbers
Zanele takes her to the salon Friday | final numbers to caterer
borrow big pots and urn from church | buckets of scones | ice and cooldrinks | fetch cake 9am
return tablecloths and chafing dishes | make photo book of the day for her`),
    },
    unrelated: list(`
Licence disc expires end of month | braids Saturday 8am | gate motor battery | book pap smear
geyser is dripping into the ceiling | Home Affairs booking for kids passports
call Palesa, she's not ok | Polo 60 000 service | Parkrun with Zanele | Pudo parcel code 4471
read The Yearning | fill water drums, outage Tuesday | Kabelo dentist
outfit for Refilwe's wedding | Rocky rabies shot | report the pothole and street light
date night somewhere in Rosebank | Psalm 46:5
Umhlanga in December? https://stay.example/umhlanga | fibre down, log a call | pool is going green
take heels to be fixed | collect chronic meds at Clicks | Kabelo asked if clouds get tired
baby shower gift for Dineo | new curtains for lounge | cancel gym or actually go
Thabo's birthday, Pirates jersey | test panic button | donate old clothes | MBA or not | eye test
catch up on Shaka iLembe | Sunday school roster, I'm on the 2nd week | windscreen chip
Lesedi sleepover at Amy's, phone the mom | repot the orchid | neighbourhood watch meeting
drink more water | return Takealot kettle`),
  },
  {
    boards: {
      'Jobs & quotes': list(`
Mrs Galbraith 3 internal doors, price up | measure kitchen in Bridge of Allan Tues 5pm
phone back the guy about decking | Henderson loft hatch and ladder
quote for dental surgery reception desk | snagging at Keir St
Mrs Galbraith says go ahead, w/c 12th | sash windows Dunblane, 4 need new cords
get Stevie to plaster before I'm back at Hendersons | alcove shelves for Fiona's pal
letting agent - lock change flat 2/1 | fence down in Cambusbarron go and look
kitchen pushed back a week, spark not done | send drawing for under stair storage
say no to the Falkirk job too far | old Mr Baird's back door sticking, no charge
laminate hall and living room 32m2 | chase McLeods, do they want the wardrobes or not
need a second pair of hands Thursday | keys back to letting agent
media wall enquiry https://messages.example/enquiry/2291 | reprice decking in composite
skirtings and facings at the new build | pub wants bar top sanded, Monday when shut
photos of finished kitchen | oak staircase spindles, allow 3 days
Galbraith bathroom door dropped pop in | garden room quote by Sunday night
fire doors x6 for the HMO | McLeod wardrobes confirmed 3rd June
rotten joists at Keir St, tell client it's extra | skip for the Dunblane job
site meeting with architect 8.30 | Dr Khan window seat | worktop template Friday
church hall stage steps estimate | key safe code for Doune cottage is on the text
fit cat flap for woman in Riverside | tell folk I'm booked till October
garage conversion framing, go see it | Khan wants a price for bookcase as well
bath panel and box in pipes, half day | shed roof Bannockburn | finish McLeod handles
follow up garden room`),
      Materials: list(`
4x40 screws 2 boxes | 3 oak veneer doors 762 | hinges 3 pair satin | decorators caulk
18mm MDF x6 | Screwfix - pozi bits, blades, dust masks | 4x2 CLS 20 lengths | expanding foam
waxed sash cord | mitre bond | Howdens order ready Thurs | 120 grit discs | postcrete x8
ogee skirting 4.2m x10 | clear silicone | brads 18g and gas | underlay 3 rolls + door bars
new blade for chop saw | worktop bolts | PVA | price birch ply, sit down first
soft close runners 450mm | Osmo oil 2.5L | packers | intumescent strips and closers
euro cylinder 35/45 | composite boards https://timber.example/composite-grey
joist hangers and twist nails | two part filler | take back spare ply to Jewson | brown plugs
41mm oak spindles x28 | Gripfill | hanging rail and end sockets | 6x2 treated C24
pencils, where do they all go | 1/2 inch router cutter | OSB 11mm 8 sheets | rubble sacks
5x80 screws | shed felt and clout nails | MR MDF 12mm for panels
Toolstation click and collect hoover bags | tubular latches x5 | more caulk`),
      'Tax n invoices': list(`
Invoice Mrs Galbraith | receipts out the glovebox | Henderson still not paid
send Moira the bank statements | CIS statement from Ogilvie | put 25% by for tax
public liability renewal | letting agent needs PO number on invoice | mileage for March
pay Jewson account | how close am I to VAT threshold | deposit invoice McLeod 40%
Making Tax Digital, ask Moira what I need to do | chase Henderson 2nd time | pay Stevie £280
year end 5 April get books together | bank the cheque from the church
can I claim the new track saw | payment on account 31 July | invoice 0147 wrong address, resend
try FreeAgent https://accounts.example/sole-trader | Howdens statement doesn't match
put day rate up to 260 | final bill Keir St plus extras | Government Gateway password reset
pub paid cash, record it | check NI record for gaps | late payment letter for Henderson
scan diesel receipts | pension contribution before year end | Moira's fee
credit note for returned ply | use of home as office, how much | invoice Dr Khan
Henderson PAID hallelujah | card reader fees worth it? | SA302 for the mortgage folk
stage payment for HMO doors | move business account, charges starting
add 14 day terms to invoices | Sunday night do ALL invoices | CIS rebate come through yet
phone bill business share | sign off self assessment | HMRC £3,140 by 31 Jan`),
      'The weans': list(`
Eilidh gym kit Tues and Thurs | Callum football 9.15 Sat at Forthbank | ParentPay top up
Brownies subs | in-service day Monday who's got them | Callum new boots size 3
parents night book a slot | Eilidh's tooth is out, need a £2 coin | swimming moved to 4.30
World Book Day costume | present for Archie's party | P6 residential form
my turn to wash the strips | nit comb, letter home again | Easter camp booking
help Callum with his Jacobites project | Eilidh dentist Wed 3.40 | pick up from Gran's at 6
bike too wee for her, check Gumtree | sports day 1.30 take the afternoon off
chanter practice 10 mins a night | promised them Blair Drummond | Highland dancing pumps
summer holiday club https://activekids.example/summer | blazer and school shoes before the 14th
Callum wants a phone, said we'd see | Young Scot cards for the bus
Eilidh's birthday, soft play or pottery | pocket money owed 3 weeks
lift share to training with Archie's dad | reading book in her bag
after school club cancel Friday | flu spray consent | time limit on the Switch | Calpol
guising costumes, and they need a joke each | Callum quiet this week, take him for a chippy
sew on Brownie badges | wellies for outdoor learning | away game Alloa leave 8.30
Eilidh optician | nativity Thurs 10am she's a sheep | panto tickets | winter jacket for Callum
Scots poem to learn for Burns day`),
      Van: list(`
MOT due 18 March | AdBlue | nearside front tyre near the limit | wiper blades
knocking over speed bumps, ask Rab | clear out the back it's a midden | road tax
deadlocks, two Transits done in Raploch | screenwash | brake light out
insurance renewal £890, shop around | book service 96k
racking plans https://vanfit.example/transit-custom | side door sticking
is it ok for the Glasgow LEZ | Rab says drop links and pads | MOT advisory rust on sill
roof bar bolt missing | wet belt, when's it due | get the lettering redone with new number
chip in windscreen | phone holder | check oil | spare key cut | breakdown cover runs out June
DPF light on give it a run up the M9 | wash van | pipe tube for roof
wing mirror glass drivers side | dashcam | LED strip for load area | aircon regas
pulling to the left get tracking done | new ratchet straps | keep it another year or trade in
parking permit renew | seat covers | slow puncture back right
reversing sensor beeping at nothing | courtesy van while it's in? | battery slow in the mornings
de-icer and scraper | price all season tyres | heater only works on 4 | top up coolant`),
    },
    unrelated: list(`
Anniversary 9th, book somewhere | milk, rolls, square sausage | fives Thursday 8pm
phone Dad about his scan | brown bin out | Arran ferry for July | doctor about this elbow
Kirsty's car needs picked up | our own bathroom door, 2 years now | Scotland tickets on sale Tues
kilt to the cleaners before Gregor's wedding | dog's booster | boiler service
Ben Ledi Sunday if dry | barber | broadband contract up | Mum's birthday flowers
curry recipe https://recipes.example/chicken-karahi | meter readings
that Rebus book Ally mentioned | stag do money to Gregor | cut the grass | passport photos
council tax band appeal? | teabags and bin liners | fishing permit | Slow Horses new series
give Ally his pressure washer back | lottery | off the beer till the holidays
prescription for Mum at Boots | old telly to the coup | dog food
best man speech, the Magaluf story or not | steak pie for New Year | tatties in by Easter
kennels for the October week | Kirsty night out Friday | postal vote | learn to make decent bread`),
  },
]
