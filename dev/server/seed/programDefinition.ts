function parseTable(text: string): string[][] {
  return text
    .trim()
    .split('\n')
    .map(line => line.split('|').map(cell => cell.trim()));
}

export const TRACK_NAMES = ['Plenary', 'Policy', 'Fieldwork', 'Fundraising', 'Community'];

/** Name, affiliation, bio. */
export const SPEAKER_ROWS = parseTable(`
  Elena Marsh | Hydrologist, Great Lakes Water Institute | Elena has measured the rivers of the Upper Midwest for twenty years. She designed the sampling protocol that 140 volunteer groups now share.
  Ruth Whitefeather | Director, Tribal Waters Council | Ruth leads a council of eleven nations that manage wild rice waters together. She has testified before three state legislatures.
  Andre Baptiste | Attorney, Midwest Water Law Center | Andre reads discharge permits for a living and has had nine of them rewritten. He teaches a night class for citizen commenters.
  Mai Xiong | Organizer, Eastside Creek Neighbors | Mai turned one flooded basement into a neighborhood association of 600 households that works in three languages.
  Gustavo Peña | Development director, Friends of the Kinni | Gustavo is his organization’s whole fundraising department. Monthly donors now cover its payroll.
  Karin Sørensen | Dairy farmer, Sørensen Family Farm | Karin milks 180 cows beside a trout stream and chairs a farmer-led watershed council.
  Tobias Reed | Stormwater engineer, Dane County | Tobias designs the ponds, swales and culverts that nobody notices until they fail.
  Nadia Rahman | Program officer, Headwaters Fund | Nadia reads about 400 proposals a year. Before that she wrote them for a land trust with two employees.
  Joelle Tremblay | Science teacher, Lincoln School | Joelle’s eighth graders have monitored the same creek since before they were born, one class after another.
  Victor Osei | Restoration ecologist, Driftless Conservancy | Victor has removed fourteen dams and replanted forty miles of stream bank.
  Beth Lindgren | County supervisor, Rock County | Beth won her seat by 31 votes on a clean-wells platform and now chairs the land conservation committee.
  Arjun Mehta | Data editor, Prairie Public Radio | Arjun turns monitoring spreadsheets into stories, and helps small groups do the same.`);

/** Day offset, start, end, room, track, title, speakers, description. */
export const SESSION_ROWS = parseTable(`
  0 | 08:30 | 09:00 | Atrium | | Check-in and coffee | | Pick up your badge and meet the people from your basin.
  0 | 09:00 | 10:00 | Main Hall | Plenary | Opening keynote: rivers without borders | Elena Marsh | A river crosses a dozen jurisdictions and answers to none of them. Elena follows one drop from a Minnesota field to the Gulf, and shows where small groups changed what it carried.
  0 | 10:00 | 10:30 | | | Morning break | |
  0 | 10:30 | 11:15 | Room 101 | Policy | Winning a county stormwater vote | Beth Lindgren, Tobias Reed | The ordinance failed twice before it passed 21 to 8. A supervisor and an engineer explain what changed, and share their vote-counting sheet.
  0 | 10:30 | 11:30 | Lakeview | Fieldwork | Volunteer water testing that holds up | Elena Marsh | Blanks, duplicates and chain of custody: the few habits that make a state agency accept your numbers.
  0 | 10:30 | 11:15 | Room 102 | Fundraising | Monthly giving for small teams | Gustavo Peña | How a staff of three went from 12 monthly donors to 410, with the letters that did it.
  0 | 11:45 | 12:30 | Room 101 | Policy | Reading a discharge permit | Andre Baptiste | Bring a permit from your watershed. We find the limits, the exceptions and the renewal date in ten minutes.
  0 | 11:45 | 12:30 | Lakeview | Fieldwork | What mayflies tell you | Joelle Tremblay | Sort a live sample and score a stream by the insects that live in it.
  0 | 11:45 | 12:30 | Room 102 | Community | Knocking on doors after a flood | Mai Xiong | What to bring, what to ask and what never to promise in the first week.
  0 | 12:30 | 13:45 | Atrium | | Lunch by basin | | Tables are marked by river basin. Your meal choice is on your badge.
  0 | 14:00 | 14:45 | Room 102 | Fundraising | Grant budgets, line by line | Nadia Rahman | A funder marks up three real budgets and explains which one she funded.
  0 | 14:00 | 15:15 | Lakeview | Fieldwork | Taking out a small dam | Victor Osei | From the first talk with the owner to the first trout upstream: permits, sediment, costs and neighbors.
  0 | 14:00 | 14:45 | Room 101 | Policy | Nitrate in private wells | Beth Lindgren | What a county can do when one well in five fails the standard.
  0 | 14:00 | 15:00 | Main Hall | Community | Farmers talking to farmers | Karin Sørensen | Why a farmer-led council got cover crops onto 9,000 acres when brochures could not.
  0 | 15:30 | 16:15 | Room 101 | Policy | Road salt: using half as much | Tobias Reed | Brine, calibrated spreaders and the liability law that lets contractors cut back.
  0 | 15:30 | 16:15 | Room 102 | Community | Your data as a local news story | Arjun Mehta | One chart, one person and one place: what an editor needs from you.
  0 | 15:30 | 16:30 | Lakeview | Fieldwork | Build a stream sensor for $90 | Elena Marsh | Assemble a temperature and conductivity logger and take it home.
  0 | 16:45 | 17:30 | Main Hall | Plenary | Five-minute wins | | Eight groups, five minutes each, on one thing that worked this year.
  0 | 18:00 | 20:00 | Lakeview | | Lakeside reception | | Local cheese, a string trio and the sunset over Lake Monona.
  0 | 20:15 | 21:45 | Main Hall | Community | Film night: The Rice Keepers | Ruth Whitefeather | A year on the wild rice lakes, followed by questions.
  1 | 07:30 | 08:30 | | Fieldwork | Sunrise shoreline walk | Victor Osei | Meet outside the entrance. Two easy miles; binoculars provided.
  1 | 09:00 | 10:00 | Main Hall | Plenary | Water as a relative | Ruth Whitefeather | What treaty rights protect, and how to be a partner worth having.
  1 | 10:00 | 10:30 | | | Morning break | |
  1 | 10:30 | 11:15 | Room 101 | Policy | Public comments that get answered | Andre Baptiste | Agencies must respond to substance. Learn to write the paragraph they cannot skip.
  1 | 10:30 | 11:30 | Lakeview | Fieldwork | Spotting harmful algae | Elena Marsh | The jar test, the stick test and when to call the health department.
  1 | 10:30 | 11:15 | Room 102 | Fundraising | Asking for $10,000 over coffee | Gustavo Peña | Practice the ask in pairs until it stops being frightening.
  1 | 11:45 | 12:30 | Room 101 | Policy | PFAS: what towns can do now | Andre Baptiste, Beth Lindgren | Testing, disclosure and who pays, while the state rules are still being written.
  1 | 11:45 | 12:30 | Lakeview | Fieldwork | Rain gardens that survive year three | Tobias Reed | Soil, plants and the maintenance agreement that most projects forget.
  1 | 11:45 | 12:30 | Room 102 | Community | Meetings in three languages | Mai Xiong | Interpreters, childcare and agendas that leave time for both.
  1 | 12:30 | 13:45 | Atrium | | Lunch and poster session | | Student researchers stand by their posters from 1:00.
  1 | 14:00 | 15:00 | Main Hall | Fundraising | Funders answer your questions | Nadia Rahman, Gustavo Peña | Hand in a question at the door. No names are read out.
  1 | 14:00 | 14:45 | Room 101 | Policy | Wetlands after the court rulings | Andre Baptiste | Which wetlands lost federal protection, and the local zoning that can replace it.
  1 | 14:00 | 15:15 | Lakeview | Fieldwork | Mapping culverts with a phone | Victor Osei | Survey a road crossing in fifteen minutes and rank it for fish passage.
  1 | 14:00 | 14:45 | Room 102 | Community | A creek in every classroom | Joelle Tremblay | A monitoring unit that fits the standards and a 48-minute period.
  1 | 15:30 | 16:15 | Room 101 | Policy | Manure rules that farmers can live with | Karin Sørensen, Beth Lindgren | Two former opponents walk through the ordinance that they wrote together.
  1 | 15:30 | 16:15 | Room 102 | Fundraising | A paddle race that makes money | Gustavo Peña | Sponsors, insurance and the true cost of the T-shirts.
  1 | 15:30 | 16:30 | Lakeview | Fieldwork | Cleaning up ten years of spreadsheets | Arjun Mehta | Bring a laptop and your messiest monitoring file.
  1 | 16:45 | 17:30 | Main Hall | Plenary | Members’ annual meeting | | The board election, the budget and next year’s priorities.
  1 | 18:30 | 20:30 | Atrium | | River Keeper awards dinner | | We honor three volunteers and one very persistent town clerk.
  2 | 08:30 | 09:00 | Atrium | | Coffee and pastries | |
  2 | 09:00 | 10:00 | Main Hall | Plenary | Planning for the next hundred-year storm | Tobias Reed, Mai Xiong | We have had three in a decade. An engineer and an organizer compare what each of them learned.
  2 | 10:00 | 10:30 | | | Morning break | |
  2 | 10:30 | 11:15 | Room 101 | Policy | Running for your county board | Beth Lindgren | The signatures, the budget and the 2,000 doors.
  2 | 10:30 | 11:30 | Lakeview | Fieldwork | Planting a stream bank | Victor Osei | Live stakes, seed mixes and keeping the deer off.
  2 | 10:30 | 11:15 | Room 102 | Fundraising | Bequests without awkwardness | Nadia Rahman | One sentence for your newsletter, and what to do when someone answers it.
  2 | 11:45 | 12:30 | Room 101 | Policy | Open records in practice | Arjun Mehta | Word a request so that it comes back quickly, cheaply and complete.
  2 | 11:45 | 12:30 | Lakeview | Fieldwork | Restoring wild rice | Ruth Whitefeather | Water levels, seed sources and asking permission first.
  2 | 11:45 | 12:30 | Room 102 | Community | Keeping volunteers for a second season | Joelle Tremblay | Why people leave, from 200 exit interviews.
  2 | 12:30 | 13:30 | Atrium | | Lunch | |
  2 | 13:45 | 14:30 | Room 101 | Policy | Planning our day at the Capitol | Andre Baptiste | Choose three requests and sign up for your district’s meeting.
  2 | 13:45 | 14:30 | Lakeview | Fieldwork | Soil health, with a shovel | Karin Sørensen | Two soils, one rainfall simulator and a visible difference.
  2 | 13:45 | 14:30 | Room 102 | Fundraising | A board that raises money | Gustavo Peña | Seven jobs for trustees who will not ask for gifts.
  2 | 14:45 | 15:30 | Room 101 | Community | Handing over a founder’s organization | Nadia Rahman | A succession plan on two pages.
  2 | 14:45 | 15:30 | Lakeview | Fieldwork | Winter chloride monitoring | Elena Marsh | Sampling safely on ice, and catching the first thaw.
  2 | 14:45 | 15:30 | Room 102 | Community | Students take the floor | Joelle Tremblay | Four high school teams present a year of findings.
  2 | 15:45 | 16:30 | Main Hall | Plenary | Closing: one promise each | Ruth Whitefeather, Elena Marsh | Write down what you will do by spring. We mail it back to you in March.
  2 | 16:30 | 17:00 | Atrium | | Test kit pickup and farewell | | Each group takes home a season’s supplies.`);

export const ATTENDEE_SCHEDULE_TITLES = [
  'Opening keynote: rivers without borders',
  'Winning a county stormwater vote',
  'Volunteer water testing that holds up',
  'Grant budgets, line by line',
  'Lakeside reception',
  'Water as a relative',
  'Public comments that get answered',
  'Mapping culverts with a phone',
  'Closing: one promise each',
];
