import { splitNames, type PersonName } from '../football/playerNames.js';
import type { Random } from '../random.js';

const FIRST_NAMES = splitNames(`Aisha, Alex, Amara, Ben, Chloe, Dev, Elena, Finn, Grace, Hamza,
  Imogen, Jonas, Kemi, Leo, Maya, Niamh, Omar, Priya, Rob, Sam, Tess, Tomás, Will, Zoë`);
const LAST_NAMES = splitNames(`Abbott, Banerjee, Carver, Dalton, Ellison, Fraser, Gallagher,
  Hughes, Iqbal, Jensen, Kowalski, Lam, Moreno, Novak, Okafor, Patel, Reid, Sutton, Turner, Walsh`);
const TOWNS = splitNames(`Ashby, Bramley, Camden, Didsbury, Eastgate, Fenwick, Glossop, Harbour,
  Ilkley, Jesmond, Kelham, Ludlow, Marlow, Northside, Otley, Peckham, Quayside, Redland, Saltaire,
  Totnes, Upton, Ventnor, Whitby, Yarm`);
const NICKNAMES = splitNames(`Badgers, Comets, Dynamos, Falcons, Foxes, Herons, Hornets, Lions,
  Magpies, Mariners, Otters, Pirates, Ravens, Rockets, Stags, Terriers, Vikings, Wasps`);
const TEAM_SUFFIXES = splitNames('Albion, Athletic, City, FC, Rovers, Town, United, Wanderers, XI');
const LEAGUE_SUFFIXES = splitNames('Cup, Draft, Invitational, League, Premiership, Super League');

export function generateManagerName(random: Random): PersonName {
  return { firstName: random.pickItem(FIRST_NAMES), lastName: random.pickItem(LAST_NAMES) };
}

export function generateTeamName(random: Random): string {
  return [TOWNS, NICKNAMES, TEAM_SUFFIXES].map(random.pickItem).join(' ');
}

export function generateLeagueName(random: Random): string {
  return [TOWNS, LEAGUE_SUFFIXES].map(random.pickItem).join(' ');
}
