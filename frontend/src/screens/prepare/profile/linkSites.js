export const LINK_SITE_DETAILS = {
  fide: { name: 'FIDE', icon: 'earth', profileUrl: 'https://ratings.fide.com/profile/' },
  lichess: { name: 'Lichess', icon: 'chess-knight', profileUrl: 'https://lichess.org/@/' },
  chesscom: { name: 'Chess.com', icon: 'chess-pawn', profileUrl: 'https://www.chess.com/member/' },
};
