// Held out: written and labelled by a language model after the rules were fixed, and never tuned
// on. Whoever tunes on these must write new ones. The clock is TEST_NOW and the locale en-GB.

const entries = (text: string): string[] => text.trim().split(/\s*[|\n]\s*/)

/** Each with the month, day and local time in 2027 that a reader would take it to mean. */
export const TIMED_PHRASES = entries(`
Drop Zara at gymnastics 4.45 =01-06 16:45 | ring the garage first thing =01-07 09:00
Parcel needs posting by Thurs =01-07 09:00 | Midwife 26 Jan 11.10 =01-26 11:10
don't forget the cake tomorrow!! =01-07 09:00 | Electrician Tuesday between 8 and 12 =01-12 08:00
okay so remind me to call Imran at six thirty =01-06 18:30 | Lily's sleepover Fri night =01-08 20:00
Credit card payment on the 28th =01-28 09:00 | get the lamb out tomorrow morning =01-07 09:00
Panto 2pm Saturday =01-09 14:00 | Renew parking permit before 1 March =03-01 09:00
next dose 2pm =01-06 14:00 | Interview Monday 18th at 9.30 =01-18 09:30
Book swimming when slots open at 7am Monday =01-11 07:00 | phone Gran this eve =01-06 18:00
Jacob's 5th birthday 9 April =04-09 09:00 | turn sprinkler off in 30 min =01-06 10:30
Choir starts back Jan 14 =01-14 09:00 | be at the station for 5.20 =01-06 17:20
Hygienist 10/02 8:50 =02-10 08:50 | wash uniforms Sunday evening =01-10 18:00
Put the dishwasher on before bed tonight =01-06 20:00 | Report to Helen by Friday lunchtime =01-08 12:00
Click and collect 3-4pm =01-06 15:00 | email the head next Wednesday =01-13 09:00
Car hire pickup 17 July, 10am =07-17 10:00 | kids dentist is the 20th at four =01-20 16:00
Gas man due 1pm-5pm tomorrow =01-07 13:00 | Ask again in a month =02-06 09:00
Brownies tonight 6.15 =01-06 18:15 | Sale ends Sunday =01-10 09:00
school run early today, 2:45 =01-06 14:45 | Get cash out for Saturday =01-09 09:00
Flu clinic sat 9-11 =01-09 09:00 | Wedding 5th June =06-05 09:00
check the post in two hours =01-06 12:00 | Wake Josh at 6.30 tomorrow =01-07 06:30
Deposit due end of Feb =02-28 09:00 | lunch w Carla Thurs 12.30 =01-07 12:30
Pancake day stuff for Feb 9th =02-09 09:00 | take bins in when I get home at 5 =01-06 17:00
Holiday club booking opens 1/2 at 9am =02-01 09:00 | Order the cake this week =01-08 09:00
Stitches out in 10 days =01-16 09:00 | ring HMRC at 8am sharp =01-07 08:00
Carpet fitter - Monday - 8ish =01-11 08:00 | Send Mum the photos later today =01-06 13:00
Reminder: your table is booked for 19:45 on 16 January =01-16 19:45 | bins tues =01-12 09:00
Spanish class every Thursday at 7pm =01-07 19:00 | Lease ends September 30 =09-30 09:00
meet at the gate at twenty past three =01-06 15:20 | Paint the fence at the weekend =01-09 09:00
Consultant's secretary is in after 11 =01-06 11:00 | Mock exams begin 25th Jan =01-25 09:00
pack swim bag for tomorrow =01-07 09:00 | Yoga 6:15pm =01-06 18:15
Pay Marta on Friday =01-08 09:00 | Driving test March 3rd 10:14 =03-03 10:14
get back to Neil by close of play =01-06 17:00 | Tea with Auntie Bea Sun at 3 =01-10 15:00
Wrap presents Christmas Eve =12-24 09:00 | Coach leaves 7.15am on the 2nd =02-02 07:15
I said I'd call her back around three =01-06 15:00 | Insurance renews 14.03.27 =03-14 09:00
Iron shirt tmrw =01-07 09:00 | Scan on Monday afternoon =01-11 15:00
bring the washing in at 3ish =01-06 15:00 | Governors meeting Tue 2 Feb 6pm =02-02 18:00
Tablets at bedtime =01-06 21:00 | Last day for returns is 24 January =01-24 09:00
Ferry check-in closes 08:15 Sat =01-09 08:15 | follow up with the agent next week =01-11 09:00
Ring Dad after the match Sunday =01-10 09:00 | rice on at quarter to six =01-06 17:45
Photos due in by Wed 20th =01-20 09:00 | Cinema Friday 8.10 =01-08 20:10
Puppy class starts 6/3 =03-06 09:00 | text the sitter by noon =01-06 12:00
Blood results ready in 5 days =01-11 09:00 | Estate agent viewing at eleven on Saturday =01-09 11:00
Start the roast at 1 =01-06 13:00 | Term ends 26 March at 1.15 =03-26 13:15
Submit the claim today =01-06 13:00 | Kit back to Steve on the first of Feb =02-01 09:00
pharmacy shuts at 6 so go before =01-06 18:00 | Nan's op is a week tomorrow =01-14 09:00
Cleaner coming Thursday not Friday =01-07 09:00 | 11am call with school =01-06 11:00
`).map(entry => entry.split(' =') as [phrase: string, meant: string])

export const UNTIMED_PHRASES = entries(`
Fabric softener | 4 baking potatoes | Ask Augusta for the recipe | Zara is a size 11 now
Look for the other glove | Printer ink 305 black | Year 2 reading list | 1.5 litres of stock
Josh wants a skateboard | Alarm code is on the fridge | Sun lounger cushions | Couch to 5k week 3
Complain about the bins | Alcove is 92 wide, 34 deep | Night nappies | Second car seat for Gran
Minecraft party ideas | Carla paid me 15 | Day bed for the box room | Curry house at 48 High Street
Watch Friday Night Lights | Sleepsuits 6-9 months | Chase the refund | Rinse aid | Flat 3/2, buzzer broken
List the cot on Gumtree | 3 ripe avocados | Read 1984 again | Clean the fish tank | Gate 22 lounge pass
May needs new goggles | The 36 bus is quicker | Midweek dinner ideas | Inner tube 26 x 1.75
Get the piano tuned | Half a pound of butter | 3/4 inch hose connector | Scan the certificates
Builder said 2 to 3 grand | Find a new optician | 15 minute tidy up game | Kitchen foil
What if we got an allotment | Warranty is in the top drawer | 8 person tent | Easter egg hunt clues
Locker 7 at the pool | Double cream 300ml | Learn some sign language | Sort photos eventually
Episode 4 was the good one | Key safe for Nan | Birthday thank yous | E27 bulb, warm white
Cat litter 10L | Why is the wifi slow upstairs | Size 6 pull ups | Hem Lily's skirt
NHS number for the form | Chore chart | Give Neil his drill back | Paint colour no. 274
Split the bill with Marta | Is the boiler under guarantee | Multivitamins | Tracking JD0002 2291
Envelopes C5 | Decorator Kev 07700 900871 | Waffle maker | Vacuum bags for the duvets
Somewhere that seats 12 | Bread | Pass on the baby bath | 10.5 tog single | Exercise 4b
Delete old emails | Middle Ages project | Audiobook for the car | Sundried tomatoes | M6 bolts x 20
Ask about going down to 3 days | Marmalade | Free up iCloud | Gas mark 6, about 40 minutes
Hair clips | Who borrowed the ladder | Coriander, limes, chillies | 40th present for Imran
Peg 19 in the cloakroom | Courgettes x2 | Write to June and Alan | Perhaps try fostering a dog
Egg timer | Glue gun | Reheel black boots | Is a 1.2 engine enough | Wellies 9 or 10
Morning sickness bands for Jess | Shed 8x6 | Screen wash | Junior ISA top up | Jeans 32/30
Set up a standing order | Stop the milk delivery | 500 piece jigsaw | Muffins | Put up the school photo
2nd class stamps x 12 | Deodorant | Idea: family cookbook | Claim the expenses | Name of that tree
Lily weighs 19.5 kg | Get the clock mended | Fat balls for the birds | City break somewhere warm
Join the library | 3 for 2 on toys | Budget for the extension | Valet the car | Get Helen's new number
Grade 3 scales | Aftersun | Heat pump grant | Glow in the dark stars | 23cm springform tin
Wipe the old tablet | Limescale remover | Send back the wrong size | Top up the gas card | WD-40
Find the fairy lights | Get well card for Steve | 7 times table song | Dust the blinds | Oatcakes
Tell Dad the good news | Last of the jam jars to Bea | Hire a carpet cleaner | Stage 4 goggles
Receipt for the toaster | Landlord's certificate | Another laundry basket | Halloumi
Ten ways with mince | Water softener salt | Evening classes in pottery? | Family and friends railcard
Update the emergency contacts | Autumn raspberries | Voucher code SAVE20 | Gloves age 5-7
Monday.com login for work | Reward jar | 24 paper cups | Empty the under stairs cupboard
Josh got 18/20 | Spare glasses | Naan | A year of swimming costs 380 | Felt tips
The Sunday Times piece on screen time | Ask about eczema | Chilli for the freezer
https://example.com/events/3-may-10am | Scooter wheel | Gum shield | Hot cross buns | Row F seats 10-13
Socks 9-12 | One password for the bank | Choose tiles | Android 15 update | Appeal the parking ticket
Spend less time on my phone | Freezer bags | Rates are at 4.5 now | A dozen balloons
`)
