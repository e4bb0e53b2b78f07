// Held out: two imagined parents' thoughts, written and labelled by a language model that had not
// seen the suggester, and never tuned on. Whoever tunes on these must write new ones.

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
      School: list(`
Aoife's maths book still not in, ring the bookshop | label Cian's jumpers
pay the voluntary contribution on Aladdin | Ms Hegarty wants a family photo for junior infants
Cian finishes at 12 for the first two weeks!! | cover the copies | tin whistle for Aoife, key of D
tell the office Niamh is collecting on Wednesdays | nits letter home again, check both heads
PE is Tuesday now not Thursday | sign Aoife's spelling test
ask Mr Devane about the long division, tears every night | parents association AGM 8pm in the hall
Cian came home in someone else's coat | no nuts in lunches, child in his class is allergic
Jolly Phonics songs https://phonicsathome.example/group-1
swimming starts for 4th class, hat and goggles | put in absence note for Monday
Aoife project on the Vikings due the 17th | cereal boxes for junk art
photos Thursday, proper uniform not the tracksuit | book afterschool for the midterm
Cian's reader is somewhere in the car | 2 euro each for dress up day
cardboard and tinfoil for the longship | ask Ms Hegarty is he mixing ok in the yard
Gaeilge test Friday, go over the briathra | closed on the 3rd for staff training
new grey trousers for Cian, knees gone already
pick parent teacher slots https://scoilbhride.example/meetings | said I'd do buns for the cake sale
consent form for the aquarium trip | Mr Devane 3.10, Ms Hegarty 3.40
check lost property for the blue lunchbox | 7 and 8 times tables with Aoife
book fair money in an envelope | swimming balance due on Aladdin
spare socks and pants back in Cian's bag | shoebox appeal in by Friday
Cian is a shepherd, needs a tea towel and dressing gown | print the words of the carols for Aoife
fiver to Orla for the teacher's present | raffle tickets back to the office
two seats for the nativity, morning show | half day on the 19th who's collecting`),
      'The Messages': list(`
milk, bread, rashers | Barry's tea | cheese strings and yogurts for the lunches
Dunnes voucher runs out Sunday | bin bags | 2lb mince from Kelly's | we're out of Weetabix
bananas, not too ripe | sliced pan x2 | dishwasher tabs in Aldi | spuds carrots parsnips
real butter | Declan wants the nice coffee | chicken fillets and wraps for fajitas | loo roll!!
ham for sandwiches | passata and spaghetti | book delivery slot https://dunnes.example/slots
porridge oats, honey | more milk | fish fingers, waffles, peas | non bio washing powder
those apples Cian actually eats, pink lady | eggs | barmbrack and monkey nuts
sweets for the trick or treaters | stewing beef, ask Kelly's to dice it | tinfoil and baking paper
teabags getting low | Aldi run: nappies for Niamh's baby, crackers, cheddar, grapes
sausages and pudding for Sunday | soup veg and stock cubes
self raising flour, caster sugar, bun cases | toothpaste for the kids, not the minty one
bottle of red for Saturday | bring the cans back and use the slip off the shop | ketchup
brown bread and a bit of salmon | washing up liquid, sponges | easy peelers
order turkey and ham at Kelly's | Weetabix big box if on offer | tin of Roses, hide it
cream, custard, mince pies | 10 off 50 in Dunnes, do the big shop Thursday`),
      Mam: list(`
collect Mam's prescription from Walsh's | hip clinic 14th at 10.20, Merlin Park
ring Mam after the news | ask Dr Keane about the dizzy spells | batteries for her hearing aid
can Fergal do this weekend | home help form https://homesupport.example/apply
bring her to 10 mass | get the tablets put in blister packs | grab rail for her shower
Mam's oil is low, order a fill | bloods Tuesday, she has to fast
drop up a few dinners for her freezer | chiropodist for Mam | fuel allowance, is she getting it
public health nurse calling Thurs between 11 and 1 | test the pendant alarm
Dad's anniversary mass, she wants it in the newsletter | flu jab at Walsh's, bring her medical card
Fergal to clear her gutters | pre op assessment letter is on her dresser
write out all her meds for the hospital | two nighties and slippers with a back on them
hair appointment for Mam before she goes in | give Bridie next door the spare key
in at 7am for the hip, nothing after midnight | ring St Anne's ward after rounds
move her bed downstairs | bring in her glasses and the Tribune | raised toilet seat, ask the OT
rota with Niamh and Fergal for the first fortnight | who's feeding her cat
stitches out Monday with Dr Keane's nurse | painkillers making her sick, ask the pharmacist
physio exercises 3 times a day, she is NOT doing them | home help is Grace, mornings at 9.30
collect her pension | milk and firelighters up to Mam
set up mass on the iPad https://parishcam.example/live | thank you card to Bridie from Mam
blue badge application needs the GP stamp | six week check with the surgeon
hearing aid whistling again | give the walking frame back to Merlin Park
is Mam coming to us or Niamh for Christmas`),
      Camogie: list(`
U10 training moved to 6.30 Wed | Aoife's helmet is too tight | wash the jerseys, our turn
blitz in Athenry Sat, be there 9.45 | new grip for her hurl | text Sinead re lifts
Garda vetting for helping with the U10s | sell club lotto tickets | a dozen sliotars for training
ice packs for the first aid bag | pitch closed, tell the WhatsApp
fixtures https://galwaycamogie.example/u10 | who has the key to the container
oranges for half time | safeguarding course Monday 7pm clubhouse
need numbers for the Clarinbridge match | Aoife boots size 3, try the club swap | pay the ref 20
cones and bibs are still in my boot | Pat says bring a 28 inch hurl, hers is too short
county final tickets through the club | girls doing guard of honour, full kit
number 7 jersey missing | book the astro for November | ask Pat for a few striking drills
two new girls starting, add the parents to the group | sandwiches for the home blitz | shin guards
challenge v Oranmore called off | order half zip https://clubshop.example/half-zip
bag pack in Dunnes for the club, 2 to 4 | count the medals, 23 girls
Sinead away so I'm taking training | collect 3 euro a head for the lights
wall ball ten mins a day | injury form for Saoirse's finger
indoor hurling starts in the community centre | medal night pizza numbers
club AGM, do NOT agree to be secretary | voucher for Pat from the team
lotto money in to the treasurer | get the hurl banded | is Aoife up to U12 next season
family membership on Foireann before January | hand the gear bag back to Sinead`),
      Work: list(`
send Martin the August figures | VAT return due the 23rd | chase Corrib Marine, 60 days overdue
payroll Thursday | Sage keeps logging me out, ring IT
new starter Tomasz needs PPS and bank details | bank rec | ask Martin about doing Fridays from home
credit note for Hynes Builders | get the lads' timesheets off Donal
stocktake last Saturday of the month | toner for the upstairs printer | supplier payment run
book leave for midterm | Q3 pack for the directors | Corrib Marine promised a cheque, follow up
ROS cert expiring https://ros.example/renew | fuel card receipts missing for two vans
Tomasz on emergency tax, sort it | auto enrolment pension webinar at 11 | put in my mileage
three quotes for the fleet insurance | month end accruals | Hynes invoice has the wrong PO number
tell Martin I'm out the morning of Mam's op | show Leanne how to do the payroll | out of office on
auditors in on the 18th, book the meeting room | aged debtors list to Donal
back up Sage before the update | Sept/Oct VAT
duplicate payment to the timber crowd, get it refunded | budget for next year first draft
CPD hours, 6 short https://accountingtech.example/cpd | fixed asset register for the auditors
Leanne's probation review | petty cash is out by 14.60 | put Corrib Marine on stop
staff party deposit to the hotel | overtime sheets for November | bring up the raise at my review
One4all vouchers for staff x 19 | statements out to customers | run wages early Christmas week
email suppliers our closing dates`),
    },
    unrelated: list(`
NCT is due in November | book club book, something by Claire Keegan
Declan's 45th, dinner somewhere? | get my roots done | dog's booster
that podcast Orla was on about | renew my passport | drip under the kitchen sink
cancel Disney plus | smear test, ring back | daffodil bulbs in before the frost
return the green dress | chimney sweep | Cian said the moon follows our car because it's nosy
look at campsites in Brittany https://campingbreton.example | sea swim Sunday with the girls
mortgage fixed rate ends in March | wifi password is on the back of the box
dress for Karen's wedding | clothes to the charity shop | phone storage full
Aoife to Molly's party Sat at 2, get a present | paint samples for the landing | switch electricity
back left tyre soft | try pilates | Santa visit sells out early | text Emer about the new baby
watch strap | Bad Sisters season 2 | dentist for me, that filling | TV licence
print the summer photos | parcel at the post office | Toy Show pyjamas
wobbly tooth, have a coin ready | babysitter for the 6th | get the decorations down from the attic
learn to crochet | give Dave back his ladder`),
  },
  {
    boards: {
      Kids: list(`
Pay Ananya term 2 fees before 10th | Vihaan 4 year booster pending, call Dr Rao clinic
Chart paper and sketch pens for tomorrow | School van will come 7:05 from Monday
Ananya Hindi dictation practice | White canvas shoes for PT | PTM Saturday 9:30, meet Deepa ma'am
Bharatanatyam fees for the month | Vihaan show and tell - my favourite animal
Olympiad registration https://olympiad.example/class6 | Find maths tutor, fractions are weak
Inform van uncle no pickup on Friday | Half yearly timetable, take printout
Vihaan cough 3rd night, nebuliser? | Anu geometry box lost again
Revise Harappa chapter with Ananya | Extra set of clothes for daycare
Trial class for skating Sunday 7 am | Sign the almanac | Suresh sir tuition Tue and Thu 5 pm
Dasara holiday homework not even started | Fancy dress - Vihaan wants to be a traffic signal
Anu squinting at the board, eye test | Download report card https://parentportal.example/reports
Knee pads and helmet for skating | Working model of water cycle by Monday
Leave letter to Deepa ma'am for 2 days | Ananya specs ready, collect
Dance costume measurement to be given to Guru | LKG admission forms open Nov 1
Vihaan birth certificate copy and 4 photos | Van fees 2400
Return gifts for Vihu's birthday, 15 kids | Dinosaur cake, eggless
Anu Kannada notes incomplete, get from Diya's mother | Children's Day colour dress
Tracing letters daily 10 min with Vihu | Pay Suresh sir for November
Field trip consent slip, planetarium | Deworming dose for both | Olympiad sample papers
Annual day rehearsal, late pickup 4:30 | New ghungroo, old ones are tight
LKG interaction on 6th, both parents to attend | Unit test portions - ask in class group`),
      Kitchen: list(`
Atta 10 kg | Toor dal, urad dal | Curd 2 packets | Book gas cylinder
Coriander, curry leaves, green chilli | Filter coffee powder from Cothas | Soak rajma tonight
Idli batter | BigBasket order - oil, sugar, poha, salt | Tell Lakshmi less oil in the sabzi
Onion 2 kg tomato 1 kg | Cooker gasket gone | Nandini ghee 1 litre | Eggs and bread
Try this for Sunday https://homerasoi.example/bisi-bele-bath | Sona masoori rice almost over
Paneer for Friday | Extra milk tomorrow, guests | Sambar powder, hing, mustard seeds
Vim bar and scrubber | Dates and makhana for snack box | 2 coconuts
Lakshmi on leave Wed Thu, plan dinner | Mixie jar blade repair | Bananas, pomegranate, guava
Besan, jaggery, cardamom for Diwali sweets | Cashew and raisins 250 g each | DMart monthly list
Rice flour for chakli | Tea powder | Refund for spoilt paneer https://bigbasket.example/orders
Palak and methi if fresh | Pause milk for 4 days | Ragi flour, start dosa twice a week
Groundnut oil 5 L can | Ginger garlic | Ask Amma for her rasam proportions
New dosa tawa, cast iron | Chicken 1 kg Sunday morning | Tamarind is finished
Soak chana for Lakshmi | Maggi and biscuits | Atta again, take multigrain this time
Avarekai has come in the market | Coffee powder half kg, 80:20`),
      Office: list(`
Sprint planning deck by Monday | 1:1 with Karthik | Review Neha's PR on refund retries
RCA for Friday's payment outage | Fill timesheet | Q4 roadmap inputs to Sandeep
Interview 3 pm, senior backend | On-call roster for October | AWS bill up 18%, check why
Move standup to 10:15 | Postgres upgrade plan https://wiki.corp.example/pg-upgrade
Submit interview feedback | Karthik promotion writeup | VPN token expired, raise ticket
Call with Singapore team on settlement API | Security training overdue
Team lunch, 11 people, 4 veg | Load test before festive sale | Apply Diwali leave in Workday
Clean up Jira backlog | Laptop for new joinee Farhan | Code freeze mail to all
Refund service alerts too noisy | Ask Sandeep about 2 open headcounts
Who is covering on-call on Diwali night | PAY-2317 still blocked https://jira.corp.example/PAY-2317
Claim internet reimbursement | Neha wants to move to platform team, discuss
PCI audit evidence by 14th | Retro action items | Farhan 30 day check in
Demo of settlement dashboard on Thursday | Approve leaves and comp offs
Shut down unused staging instances | Self appraisal
Postgres cutover Saturday 11 pm, inform support
Candidate asking for notice period buyout, check with HR | Forgot ID card, return the temp badge
Peer feedback for 5 people | Design doc for UPI autopay | Calibration meeting, keep ratings ready
KT sessions before Neha moves | Offsite budget approval from Sandeep | Next quarter OKRs draft
Year end release calendar`),
      Money: list(`
HDFC card bill due 18th | ITR refund not yet credited | Increase SIP by 5000 | LIC premium
Home loan rate reset, ask SBI to reduce | Transfer 15k to Appa | BESCOM bill
Sukanya deposit for Ananya | Advance tax second instalment | Lakshmi salary, minus 2000 advance
Compare health top up plans https://policycompare.example/super-topup
FD maturing on 22nd, renew or not | Add Meera as nominee in Zerodha
Apartment maintenance for the quarter | Close the old ICICI account | Ravi owes 3200 for dinner
EPF transfer status https://epfo.example/passbook | Keep balance for EMI on 5th
Send capital gains statement to CA | Unknown 1499 debit on card, dispute
Diwali bonus for maid, cook and security | Re-KYC at SBI branch | Gold coin or ETF for Dhanteras?
Car insurance renewal, check NCB | Where did October salary go, update the sheet
Prepay 1 lakh on home loan | Redeem HDFC points before expiry | PPF 50k
Reply to income tax notice, call Murthy | Term insurance auto debit failed
Airtel postpaid and broadband | Locker rent | Appa pension life certificate
Stop the small cap SIP, shift to index | Mediclaim reimbursement still pending | Murthy's fees 4000
Emergency fund only 3 months, make it 6 | Electricity bill on autopay
Interest certificate for tax proofs | NPS contribution before December end | Withdraw 10k cash
Check CIBIL score | Card annual fee, ask for waiver | Set aside 1.2 L for Vihaan's admission
Rebalance mutual funds with Meera on Sunday`),
      'Divya Wedding': list(`
Muhurtham fixed - Dec 11, 9:40 am | See two choultries in Mysore on Saturday
Guest list from our side, sit with Amma | Hall advance 75k | Ask Divya which photographer she liked
Caterer Bhat quote per leaf | Saree shopping at Chickpet with Amma and Divya
Invitation wording, confirm Rohit's grandfather's name | Block 14 rooms for groom's side
Purohit's list of items | Mehendi artist for 9th | Card proof https://shubhcards.example/proof/4471
Tasting at Bhat's Sunday lunch | Mangalsutra order at Bhima | Print 400 cards
Nadaswaram party booking | Train tickets for Hubli relatives | Meera's blouses to tailor
Decorator says jasmine will be costly in Dec | First card to the temple
Sangeet song list, cousins want a medley | Silk panche and kurta for me
Courier invites to Chennai and Pune | Suit for Rohit, get his size | Tamboola bags 350
Makeup trial for Divya on 16th | Invite Shankar mama in person
Langa for Ananya, sherwani for Vihaan | Photographer advance, confirm drone not needed
Tempo traveller for station pickups | Update RSVP sheet https://sheets.example/divya-rohit
Reception menu - add chaat counter | Silver plate and lamps for varapooja
Sangeet practice at our place Saturday | Collect jewellery from Bhima | Ground floor room for Ajji
Kashi yatra set | Expenses so far, go through with Appa | Final headcount to Bhat
Stage backdrop option 2, tell decorator | Laddoo boxes for Rohit's family
Envelopes and new notes for dakshina | Marriage registration documents
Get Amma's necklace from locker before leaving | Who will take care of gifts on stage`),
    },
    unrelated: list(`
Car service at 40000 km | Haircut | Geyser in second bathroom not heating
Start walking 6 am from Monday | Watch Kantara again with subtitles | Passport expires in June
Badminton racket restringing | Call Prashanth, long time | Return Amazon headphones
Pest control for cockroaches | My lipid profile is due | Read Ghachar Ghochar
Coorg homestay for March? https://coorgstays.example | Update address in Aadhaar
Balcony pigeon net | Anniversary gift for Meera | Emission test for Activa
India vs Australia starts 5:30 am | Back up phone photos | Repot the tulsi
Give shirts for ironing | Lift stuck again, complain to association | Old newspapers to raddi
Blog idea: Bangalore lakes by cycle | Knee pain while climbing stairs, see ortho
Engineering batch reunion dates | Parked at B2 pillar 47 | Duplicate key for main door
Check name in voter list | Blood donation camp Sunday | Mattress is sagging
Learn flute, seriously this time | Sell the treadmill on OLX | Umbrella left at Ravi's place
Condolence visit to Iyer aunty | Inverter battery water | Raghu Dixit concert tickets
Wash curtains | Meteor shower on 14th night | Screen guard cracked`),
  },
]
