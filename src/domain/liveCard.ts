/** The lock-screen score card for one fixture window. The server decides its lifecycle. */
export interface LiveCard {
  attributes: {
    windowId: string;
    teamName: string;
    opponentName: string | null;
    link: string;
  };
  content: {
    teamScore: number;
    teamPlayersLeft: number;
    opponentScore: number | null;
    opponentPlayersLeft: number | null;
    minute: number | null;
    rank: number | null;
    projectedScore: number | null;
    winPercent: number | null;
    lossPercent: number | null;
    isEnded: boolean;
  };
  staleAt: string;
  dismissAt: string | null;
}
