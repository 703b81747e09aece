// key | name | job title | company | interests | headline | bio
const TABLE = `
ada | Ada Okafor | Transport Lead | Harbor Studio | Transport, Housing, Public space, Cycling | Making streets work for people on foot | I lead the transport team at Harbor Studio, mostly bus priority and safer school routes. Always glad to swap before-and-after counts.
nora | Nora Weiss | Executive Director | Northshore Planners | Policy, Housing, Mentoring | Runs the association, answers every email | Twelve years in city planning before moving to the association. Ask me about committees, sponsorship or speaking at an event.
mei | Mei Tanaka | GIS Lead | Metro Transit | GIS, Open data, Transport | Maps that settle arguments | I look after Metro Transit's spatial data and publish as much of it as the lawyers allow.
alvaro | Álvaro Núñez | Mobility Planner | Metro Transit | Transport, Cycling, Equity | Runs the night-bus pilot | Planning service for people who work while the city sleeps. I cycle everywhere, in any weather.
bea | Bea Lindqvist | Director | Fjord Housing | Housing, Finance, Policy | Building homes that stay affordable | Fjord has finished 900 cooperative homes since 2015. Looking for sites near frequent transit.
bilal | Bilal Haddad | Analyst | City of Northshore | Open data, Zoning, AI | Turning permit records into answers | I build the dashboards behind the city's housing targets.
chloe | Chloé Martin | Partner | Atelier Vert | Parks, Climate, Public space | Landscape architect, street-tree enthusiast | Our studio designs shade, rain gardens and schoolyards.
colm | Colm Byrne | Surveyor | Byrne & Daughters | Heritage, GIS | Third-generation land surveyor | If a boundary in this county is in dispute, my grandfather probably drew it.
cora | Cora Singh | Lecturer | Northshore College | Mentoring, Equity, Housing | Teaching the next planners | I run the second-year studio and am always after real sites and real clients.
dmitri | Дмитрий Волков | Traffic Engineer | Signal Works | Transport, Road safety | Signals timed for people | Fifteen years of junction design, the last five spent removing slip lanes.
wei | 陈伟 | Urban Designer | Harbor Studio | Urban design, Waterfronts, Public space | Sketching the working waterfront | I draw master plans by hand first. At present: the old cannery district.
layla | ليلى منصور | Resilience Officer | Port of Northshore | Climate, Waterfronts, Policy | Getting the port ready for higher water | I coordinate flood planning across the port, the city and two counties.
minjun | 김민준 | Data Scientist | Curbside Labs | AI, Parking, Open data | Counting what happens at the curb | I model deliveries, drop-offs and double parking.
priya | प्रिया शर्मा | Housing Planner | Bay County | Housing, Zoning, Equity | More homes on the lots we have | I wrote the county's backyard cottage rules and now help people use them.
eleni | Ελένη Παπαδάκη | Conservation Architect | Old Town Trust | Heritage, Urban design | Old buildings, new uses | I turn warehouses and chapels into places that earn their keep.
noam | נועם לוי | Economist | Tidewater Advisory | Finance, Housing | Does it pencil out? | Feasibility studies and fee schedules for small cities.
soren | Søren Kjær | Cycling Program Manager | City of Northshore | Cycling, Road safety, Transport | Forty miles of protected lanes and counting | I came for a year in 2016 and stayed to finish the network.
thuy | Nguyễn Thị Thủy | Engagement Lead | Common Ground | Engagement, Equity | Meetings people can actually attend | I run workshops in five languages, with dinner and child care.
lukasz | Łukasz Wiśniewski | Rail Planner | Coastline Rail | Transport, Finance | A train every fifteen minutes | Timetables first, concrete second.
maria | María de los Ángeles Guadalupe Fernández de Córdoba y Montalbán de Villavicencio | Principal Planner for Regional Growth and Intergovernmental Coordination | Greater Northshore Council of Governments and Transportation Authorities | Policy, Housing, Transport, Climate, Equity, Finance, Zoning, Engagement, Parks, Heritage | Bringing twenty-three cities and four counties to one table, one plan at a time | I lead the regional plan, from the first forecast to the last vote.
tomas | Tomás O'Reilly | Events Manager | Northshore Planners | Engagement, Public space | The one with the clipboard | I book the rooms, brief the speakers and run the door.
amara | Amara Diallo | Planning Commissioner | City of Northshore | Policy, Zoning, Engagement | Reads the whole staff report | Commissioner since 2021, and a pharmacist by day.
ben | Ben Whitfield | Land Use Attorney | Whitfield Cho | Zoning, Policy | Plain-language zoning codes | I help cities rewrite codes that nobody could read.
dana | Dana Kowalski | Parks Planner | Bay County | Parks, Climate | A park within ten minutes of every door | Trails, easements and the occasional goat contract.
emeka | Emeka Eze | Development Manager | Lantern Homes | Housing, Finance | Mid-rise, mass timber | I take projects from the first offer to the first tenant.
farah | Farah Rahimi | Public Health Planner | Bay County | Road safety, Equity, Parks | Health in every plan | I study what heat, noise and traffic do to neighborhoods.
gus | Gus Andersen | Retired City Planner |  | Heritage, Mentoring | Remembers why that street bends | Forty years at City Hall. Happy to have coffee with anyone starting out.
hana | Hana Kealoha | Coastal Planner | Shoreline Commission | Waterfronts, Climate | Keeping the shore public | Permits, access paths and living shorelines.
idris | İdris Yılmaz | Structural Engineer | Span Engineering | Heritage, Transport | Footbridges, mostly | I design small bridges and strengthen old ones.
jo | Jo Park | Graduate Student | Northshore College | GIS, Cycling, Housing | Looking for a summer internship | My thesis maps who gets left out of bike share.
kwame | Kwame Mensah | Main Street Manager | Downtown Alliance | Public space, Parking, Engagement | Filling empty storefronts | Markets, parklets and a great many conversations about parking.
lucia | Lucía Ferreira | Graduate Student | Northshore College | Climate, Parks | Measuring shade, block by block | I carry a thermometer to every bus stop in town.
marcus | Marcus Reid | Zoning Administrator | Town of Alder Bay | Zoning, Housing | A planning department of one | Permits in the morning, long-range planning after lunch.
nia | Nia Thompson | Accessibility Consultant | Level Ground | Equity, Transport, Urban design | Every curb, every ramp | I audit streets and stations from my wheelchair.
oscar | Oscar Delgado | Freight Planner | Port of Northshore | Transport, Climate | Cleaner trucks, quieter nights | I plan truck routes and charging for the port.
petra | Petra Nováková | Architect | Studio Nova | Housing, Urban design | Single-stair advocate | Small apartment buildings with windows on both sides.
quinn | Quinn Avery | Reporter | The Northshore Ledger | Policy, Open data | Covers growth and transit | I go to the meetings so that you don't have to.
rosa | Rosa Begay | Tribal Planner | Cedar River Nation | Heritage, Housing, Climate | Planning for seven generations | Land use, housing and river restoration.
sam | Sam Oyelaran | Junior Planner | Harbor Studio | Transport, GIS | New in town | Just moved here, and keen to join a committee.
uma | Uma Raman | Water Planner | Northshore Utilities | Climate, Finance | What goes under the street | I match pipes and budgets to the growth forecast.
victor | Victor Hale | Broker | Hale Commercial | Finance, Parking | Industrial land specialist | Warehouses and yards along the rail corridor.
yara | Yara Costa | Illustrator |  | Engagement, Urban design | Drawing plans that people understand | I make posters and comics for public consultations.
zoe | Zoë van der Meer | Student | Northshore College | Cycling, Urban design | First-year planning student | Here to learn, and to volunteer at the door.
jurgen | Jürgen Groß | Workshop Lead | Kreuzberg Makers | Woodworking, Repair | Keeps the saws sharp | I teach the Tuesday safety course and mend what the week breaks.
aylin | Aylin Demir | Hardware Engineer | Funkwerk | Electronics, Open data, Repair | Air sensors on every balcony | I build cheap sensors and teach soldering to anyone who asks.
`;

function personFrom(line) {
  const [uid, name, jobTitle, company, interests, headline, bio] = line
    .split('|')
    .map((cell) => cell.trim());
  const email = `${uid}@lapel.example`;
  return { uid, email, name, jobTitle, company, interests: interests.split(', '), headline, bio };
}

export const people = TABLE.trim().split('\n').map(personFrom);

export const person = (uid) => people.find((candidate) => candidate.uid === uid);
