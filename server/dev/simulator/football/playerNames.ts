import type { Random } from '../random.js';

export interface PersonName {
  firstName: string;
  lastName: string;
}

export function splitNames(text: string): string[] {
  return text.split(/,\s*/);
}

function combineNames(stems: string, endings: string): string[] {
  return splitNames(stems).flatMap(stem => splitNames(endings).map(ending => stem + ending));
}

const NAME_GROUPS = [
  {
    firstNames: splitNames(`Alfie, Archie, Ben, Callum, Charlie, Connor, Dan, Ellis, Finley, Harvey,
      Jamie, Joe, Josh, Kieran, Lewis, Mason, Nathan, Ollie, Reece, Sam, Theo, Tom, Tyler, Zach`),
    lastNames: combineNames(
      `Ash, Black, Brad, Brom, Cald, Cran, Dun, Farn, Had, Hart, Kings, Lang, Mar, Nor, Oak, Pem,
      Red, Stan, Thorn, Whit`,
      'by, croft, field, ford, ley, more, well, wick, worth',
    ),
  },
  {
    firstNames: splitNames('Aidan, Cian, Dylan, Euan, Fraser, Niall, Oisín, Rhys, Rory, Seán'),
    lastNames: splitNames(`Bevan, Boyle, Brennan, Buchanan, Cassidy, Costello, Devlin, Docherty,
      Drummond, Egerton, Farrell, Finnegan, Flynn, Galbraith, Geraghty, Gower, Hanlon, Howells,
      Keogh, Kinsella, Laird, Lennox, Lloyd-Hale, Maddox, McArdle, McBride, McCann, McEvoy, McRae,
      Moffat, Mulvey, Nolan, O'Dowd, O'Hare, O'Rourke, Ogilvie, Parry, Penrose, Pryce, Quigley,
      Rafferty, Rees, Sheehan, Strachan-Bell, Tolan, Trevithick, Urquhart, Vaughan, Wynne, Yorath`),
  },
  {
    firstNames: splitNames('Anders, Björn, Emil, Jesper, Kasper, Magnus, Mikkel, Oskar, Søren'),
    lastNames: combineNames(
      'Åker, Bjerre, Dahl, Ek, Hag, Lind, Ny, Sand, Sjö, Vester',
      'berg, gaard, gren, holm, lund, qvist, ström',
    ),
  },
  {
    firstNames: splitNames('Andrej, Dušan, Filip, Ivan, Jakub, Luka, Marek, Matej, Miloš, Tomáš'),
    lastNames: combineNames(
      'Bar, Dub, Jur, Kral, Mal, Pavl, Rad, Šim, Vid, Zor',
      'ák, anić, ek, enko, ović, owski',
    ),
  },
  {
    firstNames: splitNames('Bram, Daan, Florian, Jonas, Joris, Jürgen, Lars, Niklas, Sem, Thijs'),
    lastNames: [
      ...combineNames('Alten, Eich, Grün, Hoch, Königs, Rosen, Stein', 'bach, feld, mann, rath'),
      ...combineNames('Van Aal, Van Hoog, Van Rijs, Noord, Ooster, Zee', 'beek, dijk, hout, veld'),
    ],
  },
  {
    firstNames: splitNames('Álvaro, Andrés, Diego, Iker, Iñigo, Joaquín, Mateo, Nico, Raúl, Unai'),
    lastNames: splitNames(`Acuña, Aguirre, Alcázar, Arriaga, Barrios, Belmonte, Bermúdez, Bustos,
      Cabrera, Calderón, Cárdenas, Carrizo, Castaño, Cifuentes, Del Río, Echeverría, Escudero,
      Espinosa, Ferreyra, Figueroa, Galán, Garrido, Godoy, Ibáñez, Iriarte, Jurado, Larrañaga,
      Ledesma, Lucero, Maldonado, Marín, Mendieta, Montoya, Naranjo, Olmedo, Ordóñez, Otero, Pardo,
      Peña, Quintero, Quiroga, Robledo, Roldán, Salcedo, Segura, Solís, Tejada, Toledo, Urrutia,
      Valdés, Velasco, Villalba, Yáñez, Zamora, Zárate`),
  },
  {
    firstNames: splitNames('André, Caio, Diogo, Gonçalo, João, Matheus, Nuno, Rúben, Tiago, Vítor'),
    lastNames: splitNames(`Abreu, Amaral, Antunes, Assunção, Azevedo, Barreto, Bastos, Bragança,
      Brandão, Caetano, Camargo, Carneiro, Coelho, Damião, Esteves, Falcão, Feitosa, Fontes, Frazão,
      Furtado, Galvão, Gouveia, Lacerda, Leitão, Loureiro, Macedo, Maia, Medeiros, Meireles,
      Mendonça, Nóbrega, Nogueira, Paiva, Peixoto, Pimentel, Queirós, Rebelo, Resende, Sampaio,
      Seabra, Simões, Siqueira, Teles, Valente, Varela, Viana`),
  },
  {
    firstNames: splitNames('Adrien, Benoît, Clément, Enzo, Hugo, Léo, Loïc, Mathis, Rémi, Yanis'),
    lastNames: splitNames(`Allard, Aubry, Barthélemy, Beaumont, Bélanger, Besson, Bouchard, Brunet,
      Carré, Charrier, Chevalier, Collet, Delacroix, Deschênes, Dufresne, Dumont, Fabre, Faure,
      Fontaine, Gaillard, Gauthier, Guérin, Hébert, Joubert, Lacombe, Laroche, Le Goff, Lefèvre,
      Lemaître, Maréchal, Ménard, Mercier, Noël, Pelletier, Perrin, Prévost, Renaud, Rivière,
      Roussel, Sauvage, Tessier, Thibault, Vallée, Vasseur, Verdier`),
  },
  {
    firstNames: splitNames('Amadou, Chidi, Emeka, Femi, Idrissa, Kofi, Kwame, Moussa, Sékou, Tayo'),
    lastNames: [
      ...combineNames('Ade, Akin, Ola, Oye', 'bayo, dele, jide, kunle, tunde, wale, yemi'),
      ...splitNames(`Acheampong, Agyeman, Amoako, Annan, Asante, Badji, Bamba, Boakye, Camara, Cissé,
        Coulibaly, Danquah, Diabaté, Diakité, Diarra, Doumbia, Dramé, Ekwueme, Faye, Gyasi, Ibekwe,
        Kamara, Keïta, Koné, Kouamé, Mbaye, Mensah, N'Diaye, Ndlovu, Nkemelu, Nwosu, Obiora, Ofori,
        Okeke, Okonkwo, Opoku, Owusu, Quaye, Samaké, Sangaré, Sarpong, Sidibé, Sow, Sylla, Tetteh,
        Thiam, Uzoma, Yeboah`),
    ],
  },
  {
    firstNames: splitNames('Davide, Elia, Federico, Lorenzo, Marco, Matteo, Niccolò, Tommaso'),
    lastNames: combineNames(
      'Bell, Bert, Card, Fabbr, Ferr, Gall, Mor, Pell, Sant, Zan',
      'ani, etti, ini, one, otti, ucci',
    ),
  },
  {
    firstNames: splitNames('Amine, Bilal, Emre, Hakan, Ilyas, Karim, Kerem, Nabil, Sami, Yusuf'),
    lastNames: splitNames(`Akgün, Amrani, Aydın, Belkacem, Benali, Bensaïd, Bouzid, Çakır, Chaouki,
      Demirci, Doğan, El Fassi, El Idrissi, Erdem, Güneş, Haddad, Hamdani, Karaca, Khelifi, Kılıç,
      Lahlou, Mansouri, Meziane, Naciri, Özkan, Öztürk, Rahmani, Şahin, Slimane, Tahiri, Toprak,
      Yalçın, Zerrouki, Ziani`),
  },
  {
    firstNames: splitNames('Daichi, Haruto, Kaito, Kenta, Ren, Riku, Sota, Yuto'),
    lastNames: combineNames(
      'Fuji, Furu, Kita, Matsu, Mori, Nishi, Taka',
      'da, kawa, moto, mura, oka, yama',
    ),
  },
];

/** Returns more than 700 invented names with distinct last names, in random order. */
export function generatePlayerNames(random: Random): PersonName[] {
  return random.shuffleItems(
    NAME_GROUPS.flatMap(({ firstNames, lastNames }) =>
      lastNames.map(lastName => ({ firstName: random.pickItem(firstNames), lastName })),
    ),
  );
}
