interface ClubKit {
  body: string;
  sleeves: string;
  collar: string;
  stripes?: string;
}

const WHITE = '#FFFFFF';
const BLACK = '#1B1B1F';

const NEUTRAL_KIT: ClubKit = { body: '#64748B', sleeves: '#475569', collar: '#CBD5E1' };

const KITS_BY_SHORT_NAME: Record<string, ClubKit> = {
  ARS: { body: '#EF0107', sleeves: WHITE, collar: WHITE },
  AVL: { body: '#7A1740', sleeves: '#95BFE5', collar: '#95BFE5' },
  BHA: { body: '#0057B8', sleeves: '#0057B8', collar: WHITE, stripes: WHITE },
  BOU: { body: '#DA291C', sleeves: BLACK, collar: BLACK, stripes: BLACK },
  BRE: { body: '#E30613', sleeves: '#E30613', collar: BLACK, stripes: WHITE },
  BUR: { body: '#6C1D45', sleeves: '#99D6EA', collar: WHITE },
  CHE: { body: '#1C5CD0', sleeves: '#1C5CD0', collar: WHITE },
  COV: { body: '#62B5E5', sleeves: '#62B5E5', collar: '#0B2545' },
  CRY: { body: '#1B458F', sleeves: '#C4122E', collar: WHITE, stripes: '#C4122E' },
  EVE: { body: '#2846BE', sleeves: '#2846BE', collar: WHITE },
  FUL: { body: WHITE, sleeves: BLACK, collar: BLACK },
  HUL: { body: '#F5A12D', sleeves: '#F5A12D', collar: BLACK, stripes: BLACK },
  IPS: { body: '#2458B3', sleeves: WHITE, collar: WHITE },
  LEE: { body: WHITE, sleeves: '#FFCD00', collar: '#1D428A' },
  LEI: { body: '#1446B8', sleeves: '#1446B8', collar: '#FDBE11' },
  LIV: { body: '#C8102E', sleeves: '#C8102E', collar: WHITE },
  LUT: { body: '#F7681E', sleeves: '#F7681E', collar: '#002D62' },
  MCI: { body: '#6CABDD', sleeves: '#6CABDD', collar: WHITE },
  MUN: { body: '#DA291C', sleeves: '#DA291C', collar: BLACK },
  NEW: { body: BLACK, sleeves: BLACK, collar: WHITE, stripes: WHITE },
  NFO: { body: '#DD0000', sleeves: '#DD0000', collar: WHITE },
  NOR: { body: '#FFF200', sleeves: '#FFF200', collar: '#00A650' },
  SHU: { body: '#EE2737', sleeves: WHITE, collar: BLACK, stripes: WHITE },
  SOU: { body: WHITE, sleeves: '#D71920', collar: BLACK, stripes: '#D71920' },
  SUN: { body: '#EB172B', sleeves: '#EB172B', collar: WHITE, stripes: WHITE },
  TOT: { body: WHITE, sleeves: WHITE, collar: '#132257' },
  WAT: { body: '#FBEE23', sleeves: BLACK, collar: '#ED2127' },
  WBA: { body: '#122F67', sleeves: '#122F67', collar: WHITE, stripes: WHITE },
  WHU: { body: '#7A263A', sleeves: '#1BB1E7', collar: '#1BB1E7' },
  WOL: { body: '#FDB913', sleeves: '#FDB913', collar: BLACK },
};

export function getClubKit(clubShortName: string): ClubKit {
  return KITS_BY_SHORT_NAME[clubShortName] ?? NEUTRAL_KIT;
}
