// Held out: two imagined people's thoughts, written and labelled by a language model after the
// suggester's threshold was set, and never tuned on. Whoever tunes on these must write new ones.

interface Household {
  /** By Board name, 45 thoughts that its owner would file there. */
  boards: Record<string, string[]>
  /** Thoughts that belong in none of those Boards. */
  unrelated: string[]
}

const list = (text: string): string[] => text.trim().split(/\s*[|\n]\s*/)

const parent: Household = {
  boards: {
    School: list(`
Freya's trip money | reply slip for the pantomime | Archie reading folder | buy school tights
ask Mr Okafor about Archie's handwriting | school dinners order https://schoolgrid.co.uk/menu
Freya violin on Thursdays | odd socks day | PTA quiz tickets | Archie's PE top is too small
homework club form | Freya residential kit list | name tapes | cardboard tubes for Reception
parents evening, book Mr Okafor | school jumper from the second hand sale | practise spellings
Freya SATs meeting | pay for residential | lunchbox left at school | Roman day costume
reading folder signed | tombola bottle for the PTA | Archie phonics cards | term dates on calendar
violin hire renewal | top up dinners https://schoolgrid.co.uk/pay | Freya's homework on rivers
tell the office about the dentist | class photo proofs | wraparound care for March | new pencil case
Archie star of the week assembly | permission for the walk to the church | PTA meeting minutes
high school admissions https://leeds.gov.uk/admissions | find Freya's PE shorts | governor vote
spellings list lost again | end of term gift for teachers | book fair money | Archie nativity top
bikeability form | trip needs waterproofs | head lice letter`),
    Home: list(`
bathroom fan rattles | get the chimney swept | touch up paint on the stairs | radiator valve stuck
ring roofer about the flashing | new doormat | clear the utility room | bathroom grout
change the water filter | lamp for the lounge https://johnlewis.com/lamp | fix the gate latch
book carpet cleaner | boiler timer is wrong | hooks for the utility | skip hire prices
draught strip for front door | wash the sofa covers | kitchen drawer runner | moth traps
roofer's quote, say yes | paint the lounge ceiling | jet wash patio | bunk bed bolts are loose
tumble dryer belt | loft insulation grant | toilet keeps running | rug https://johnlewis.com/rug
annual boiler check | sand the kitchen worktop | doorbell battery | outside tap cover
damp patch behind wardrobe | sofa leg wobbly | electrician to look at fuse box | clean the hob
blackout blind for box room | patio weeds | shower screen seal | bin store | spare bulbs for kitchen
front door key for cleaner | bleed bedroom radiator | freezer drawer cracked | picture hooks
gutter over the porch`),
    Groceries: list(`
semi skimmed milk | bread for toast | carrots and onions | chicken breasts | porridge oats
milk and bananas | grated cheese | baked beans | Sainsburys order | tuna | red peppers
eggs | pitta bread | frozen berries | sausages for Saturday | tea bags, sugar | hummus and carrots
pasta shapes | Greek yoghurt | satsumas | cheese strings | passata | more eggs | crackers
add butter to Sainsburys | sweet potatoes | whole chicken | honey | noodles and soy sauce
bananas | spinach | coconut milk | crisps for lunches | frozen sweetcorn | lemons | jam
yoghurt tubes | mushrooms | brown rice | bacon | jacket potatoes, beans | gravy granules
pasta sauce | strawberries if cheap | self raising flour`),
    Football: list(`
Archie's football boots | pay club subs | wash the team kit | lift share for away match
tell coach Dan we're away | oranges for half time | shin pads | training moved to the astro
tournament entry fee | fixtures https://fulltime.thefa.com/u8 | goalie gloves | ref money
match report for the club page | first aid course for coaches | put up the nets | new socks for kit
ask Dan about training times | player registration photo | pump up the balls | trophy night tickets
pitch is waterlogged, tell parents | sponsor for the shirts | cones and bibs | DBS check for club
league table https://fulltime.thefa.com/table | away match postcode | studs for boots
subs reminder to parents | tournament gazebo | base layer for training | player of the match medal
book the pitch | tea hut rota | holiday football camp | kit bag zip | line marker paint
cup draw | Dan's thank you present | friendly against Farsley | team photo | size 3 ball
clubhouse key | who's in goal this week | winter training venue | respect barrier`),
    Work: list(`
rota for February | email Sandra about cover | appraisal notes | mileage claim | renew NMC registration
swap shift with Bev | mandatory training modules | audit figures for Sandra | order new tunic
book study leave | handover sheet template | ward meeting agenda | student's assessment paperwork
bank shift on the 20th? | payslip looks wrong | revalidation reflections | staff parking permit
manual handling training | ask Bev about nights | incident form follow up | annual leave request
band 7 advert https://jobs.nhs.uk/b7 | leaving collection for Tariq | hand hygiene audit
ID badge expired | union email | sepsis study day | rota gaps at Easter | ward Christmas do deposit
student induction pack | overtime sheet | fob watch | supervision with Sandra | flu clinic volunteers
reference for Tariq | read the falls policy | night shift snacks for the team | e-learning password
interview questions | stock order for the ward | sickness return meeting | locker key
discharge checklist idea | pay enhancement query | conference abstract`),
  },
  unrelated: list(`
renew driving licence | Dad's 70th ideas | book a massage | return library DVD | car needs screenwash
ring Aunty Pat | look at Tenerife prices | winter coat for me | ISA before April | rabbit's claws
reply to wedding invite | new mascara | series Kate was on about | optician | cancel Audible
photo book of the summer | charity shop bags | phone screen protector | sign the will | swimming for me
Mother's Day card | breakdown cover | learn to crochet | get ears pierced | credit card balance
night out with the uni lot | dentist check up | sell clothes on Vinted | repeat inhaler | hay for rabbit
theatre vouchers expire | post Kate's parcel | walking boots | mindfulness app | book the MOT
ask Dad for the slides of Whitby | birthday cake candles | train to London | smear is due | TV licence
find my birth certificate | watch repair | caravan for May half term | blood donor session
baby gift for Hannah | start running again | pay the speeding fine | headphones | poem for the funeral
article on menopause https://bbc.co.uk/news/health | old laptop to recycle | christening outfit
premium bonds | switch mobile network | sunglasses | write to my MP | jigsaw swap | tyre is soft
concert in the park | check my pension forecast`),
}

const freelancer: Household = {
  boards: {
    Clients: list(`
Send Northwind the revised logo | Invoice Bluebird for December | Call with Maya about the rebrand
Export the icons for Northwind | Write a proposal for the brewery | Chase the late invoice from Holt
Mockups for the Bluebird menu https://figma.com/file/menu | Get the contract signed | Font license for Holt
Ask Maya for the final copy | Brewery label round two | Update my portfolio | Raise my day rate
Send the brand guidelines PDF | Homepage wireframes https://figma.com/file/home | Log my hours
Kickoff questions for the dentist's site | Printer proofs for the menu | Northwind wants it in blue
Deposit invoice for the brewery | Ask Holt for a testimonial | Archive last year's project files
Resize the banners | Estimate for the annual report | Logo sketches for the yoga studio
Reply to the agency about availability | Feedback call with Bluebird | Stock photos for the report
Renew Adobe | Retainer proposal for Maya | Fix the mobile nav | Send files to the printer
Moodboard https://pinterest.com/studio | Case study on the rebrand | Sign the NDA | Color palette options
Invoice Northwind | Packaging dieline | Follow up with the yoga studio | Business card layout for Holt
Scope creep email | Pitch deck cleanup | Hand off the icons | Contract template update | Can label mockups`),
    Baby: list(`
Order more diapers | Nora's 6 month shots | Size up the sleep sack | Formula is almost out
Tour the daycare on Elm | Baby gate for the stairs | Ask the pediatrician about solids | Bottle brush
Nora needs 9 month pajamas | Lower the crib mattress | Teething ring | Diaper cream | High chair research
Daycare waitlist fee | Wash the stroller cover | Pump parts | Nora's passport photo | Bibs
Wake windows https://huckleberrycare.com/wake | Outlet covers | Try sweet potato puree | Infant Tylenol
Music class for Nora | Return the baby carrier | Slow flow nipples | Nanny share with the Parks
Monitor keeps disconnecting | Wipes and diapers | Pediatrician portal login | Board books
Convertible car seat | Sleep regression https://huckleberrycare.com/8m | Freeze the purees
Stroller rain cover | Fill in the baby book | Crib sheets | Pack up the newborn clothes | Pacifiers
Daycare forms | Nora's rash, take a photo | Formula coupon | Bath seat | Peanut introduction
Label the bottles | Tummy time mat`),
    Recipes: list(`
Sheet pan gnocchi https://cooking.nytimes.com/gnocchi | Miso salmon | Mom's pot roast
Black bean tacos https://budgetbytes.com/tacos | Try making focaccia | Chicken tortilla soup
Lemon ricotta pancakes | Crispy tofu bowls | White bean soup https://smittenkitchen.com/beans
Shakshuka | Instant Pot butter chicken | Peanut noodles https://budgetbytes.com/noodles
Brown butter cookies | Kale caesar salad | Turkey meatballs | No knead bread https://cooking.nytimes.com/bread
That cucumber salad from TikTok | Mushroom risotto | Pickled red onions | Fish tacos with slaw
Apple cake https://smittenkitchen.com/cake | Sesame chicken | Homemade granola | Baked ziti for the freezer
Red lentil dal | Roasted cauliflower with tahini | Cold brew ratio | Sourdough starter from Ken
Chickpea stew https://cooking.nytimes.com/stew | Zucchini bread | Shrimp scampi | Miso soup
Carnitas in the Instant Pot | Oatmeal cookies | Green curry with tofu | Farro salad | Enchiladas verdes
Pork dumplings https://thewoksoflife.com/d | Sheet pan sausage and peppers | Key lime pie
Dan dan noodles https://thewoksoflife.com/n | Roast chicken with lemon | Breakfast burritos
Grandma's cornbread | Salmon rice bowls`),
    Move: list(`
Get three quotes from movers | Give the landlord notice | Boxes from the liquor store | Forward the mail
Transfer the internet | Measure the new living room | Packing tape | Change address with the bank
Sell the old couch | Schedule the walkthrough | Pack the books | Reserve the elevator | Bubble wrap
Confirm movers for the 28th | Set up electric at the new place | Ask landlord about the deposit
Patch the nail holes | Pick up the keys | Label the kitchen boxes | Renters insurance for new apartment
Donate what we won't pack | Change address at the DMV | Parking permit for the truck | Sign the lease
Cleaners for the old apartment | Wardrobe boxes | Cancel gas at the old place | Floor plan for the bedroom
Tip for the movers | Storage unit prices | Pack a first night bag | Photos of the apartment for the deposit
Take apart the bed frame | U-Haul https://uhaul.com/trucks | New address cards | Mattress bag
Copy of the lease | Empty the storage cage | Who takes the plants | Return the cable box
Furniture dolly | Meet the new super | Pack winter stuff first | Will the couch fit the door | Shelf liner`),
    Dog: list(`
Biscuit's heartworm pill | Kibble | Book the groomer | Vet about his limp | Poop bags
New leash | Dog walker for Thursday | Renew the dog license | Flea and tick meds | Trim Biscuit's nails
Chewy order https://chewy.com/autoship | Boarding for the wedding weekend | Rabies certificate
Wash the dog bed | Training treats | Pay the walker | Pet insurance claim | Harness is rubbing
Dental chews https://chewy.com/dental | Biscuit's vet records | Recall practice | Tennis balls
Update the microchip | Ear drops from the vet | Switch to senior kibble | Paw balm | Kennel cough booster
Groomer said to brush daily | Collar tag | Slow feeder bowl | Dog park on 9th | Joint supplement
Biscuit bath | Sitter meet and greet https://rover.com/sam | Crate for the car | Leash training video
Stool sample | Heartworm refill | Rain jacket for Biscuit | Peanut butter for the Kong
Vet bill | Barking at the mailman, ask trainer | Lint rollers for fur | Treats | Walker needs a key`),
  },
  unrelated: list(`
Call Grandpa | Get a haircut | Quarterly taxes | Tickets for the Wilco show | Find a new therapist
Anniversary gift for Theo | Rotate the tires | Read the Ishiguro | Flu shot | Pottery class in spring
RSVP to Lena's shower | New glasses | Cancel Hulu | Flights to Denver | Text Priya happy birthday
Refill my prescription | Fix the bike brakes | Vote in the runoff | Jeans hemmed | Start journaling
Watch The Holdovers | Book a pedicure | Pay the Amex | Thank Aunt Jo for the check | Date night ideas
Phone storage is full | Dermatologist | Return the sweater | Library card | Learn the ukulele
Open a high yield savings | Car inspection | Bridesmaid dress fitting | Podcast about cults | Stamps
Dad's retirement party | Running shoes | Sunscreen | Jury summons | Send Ken the hiking photos
Museum is free on Fridays | Change my passwords | Shampoo | Board game night | Donate to the food pantry
Essay on attention https://theatlantic.com/attention | Health insurance enrollment | Resole my boots
Ski trip with the cousins | Dentist cleaning | Wedding hotel block | Earbuds warranty | Tarot deck
Write back to Sofia | Stretch more | Global Entry interview | Mom's Medicare question | Umbrella
Student loan recertification | Try the new ramen place`),
}

export const HOUSEHOLDS = [parent, freelancer]
