// Main lines of opening theory, each after a weight that stands for its popularity.
export const OPENING_LINES = `
9 e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7 Re1 b5 Bb3 d6 c3 O-O h3 Na5 Bc2 c5 d4 Qc7
5 e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7 Re1 b5 Bb3 d6 c3 O-O h3 Nb8 d4 Nbd7
4 e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7 Re1 b5 Bb3 O-O c3 d5 exd5 Nxd5 Nxe5 Nxe5 Rxe5 c6
4 e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7 d3 b5 Bb3 d6 a3 O-O
3 e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Nxe4 d4 b5 Bb3 d5 dxe5 Be6
2 e4 e5 Nf3 Nc6 Bb5 a6 Bxc6 dxc6 O-O f6 d4 exd4 Nxd4 c5
4 e4 e5 Nf3 Nc6 Bb5 Nf6 O-O Nxe4 d4 Nd6 Bxc6 dxc6 dxe5 Nf5 Qxd8+ Kxd8
5 e4 e5 Nf3 Nc6 Bb5 Nf6 d3 Bc5 c3 O-O O-O d6
9 e4 e5 Nf3 Nc6 Bc4 Bc5 c3 Nf6 d3 d6 O-O a6 a4 O-O
1 e4 e5 Nf3 Nc6 Bc4 Bc5 b4 Bxb4 c3 Ba5 d4 d6
4 e4 e5 Nf3 Nc6 Bc4 Nf6 d3 Be7 O-O O-O Re1 d6
2 e4 e5 Nf3 Nc6 Bc4 Nf6 Ng5 d5 exd5 Na5 Bb5+ c6 dxc6 bxc6
3 e4 e5 Nf3 Nc6 d4 exd4 Nxd4 Nf6 Nxc6 bxc6 e5 Qe7 Qe2 Nd5 c4
2 e4 e5 Nf3 Nc6 d4 exd4 Nxd4 Bc5 Be3 Qf6 c3 Nge7
3 e4 e5 Nf3 Nc6 Nc3 Nf6 Bb5 Bb4 O-O O-O d3 d6
5 e4 e5 Nf3 Nf6 Nxe5 d6 Nf3 Nxe4 d4 d5 Bd3 Nc6 O-O Be7
2 e4 e5 Nf3 Nf6 Nxe5 d6 Nf3 Nxe4 Nc3 Nxc3 dxc3 Be7
2 e4 e5 Nf3 d6 d4 exd4 Nxd4 Nf6 Nc3 Be7
3 e4 e5 Nc3 Nf6 f4 d5 fxe5 Nxe4 Nf3 Be7
2 e4 e5 f4 exf4 Nf3 d5 exd5 Nf6
9 e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 a6 Be3 e5 Nb3 Be6 f3 Be7 Qd2 O-O
6 e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 a6 Bg5 e6 f4 Be7 Qf3 Qc7 O-O-O Nbd7
5 e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 a6 Be2 e5 Nb3 Be7 O-O O-O
3 e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 a6 h3 e5 Nde2 h5
4 e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 g6 Be3 Bg7 f3 O-O Qd2 Nc6 O-O-O d5
3 e4 c5 Nf3 d6 d4 cxd4 Nxd4 Nf6 Nc3 Nc6 Bg5 e6 Qd2 a6 O-O-O Bd7
5 e4 c5 Nf3 d6 Bb5+ Bd7 Bxd7+ Qxd7 O-O Nf6
7 e4 c5 Nf3 Nc6 d4 cxd4 Nxd4 Nf6 Nc3 e5 Ndb5 d6 Bg5 a6 Na3 b5 Nd5 Be7
4 e4 c5 Nf3 Nc6 d4 cxd4 Nxd4 g6 c4 Nf6 Nc3 d6 Be2
7 e4 c5 Nf3 Nc6 Bb5 g6 Bxc6 dxc6 d3 Bg7 h3 Nf6
7 e4 c5 Nf3 e6 d4 cxd4 Nxd4 Nc6 Nc3 Qc7 Be3 a6 Qd2 Nf6
6 e4 c5 Nf3 e6 d4 cxd4 Nxd4 a6 Bd3 Nf6 O-O Qc7
4 e4 c5 c3 Nf6 e5 Nd5 d4 cxd4 Nf3 Nc6
3 e4 c5 c3 d5 exd5 Qxd5 d4 Nf6 Nf3 e6
5 e4 c5 Nc3 Nc6 g3 g6 Bg2 Bg7 d3 d6
7 e4 e6 d4 d5 Nc3 Bb4 e5 c5 a3 Bxc3+ bxc3 Ne7 Qg4
7 e4 e6 d4 d5 Nc3 Nf6 e5 Nfd7 f4 c5 Nf3 Nc6 Be3
7 e4 e6 d4 d5 Nd2 c5 exd5 Qxd5 Ngf3 cxd4 Bc4 Qd6
5 e4 e6 d4 d5 e5 c5 c3 Nc6 Nf3 Qb6 a3
2 e4 e6 d4 d5 exd5 exd5 Nf3 Nf6 Bd3 Bd6
9 e4 c6 d4 d5 e5 Bf5 Nf3 e6 Be2 c5 Be3
7 e4 c6 d4 d5 Nc3 dxe4 Nxe4 Bf5 Ng3 Bg6 h4 h6 Nf3 Nd7 h5 Bh7 Bd3 Bxd3 Qxd3 e6
4 e4 c6 d4 d5 exd5 cxd5 c4 Nf6 Nc3 e6 Nf3
4 e4 d6 d4 Nf6 Nc3 g6 f4 Bg7 Nf3 O-O
3 e4 d6 d4 Nf6 Nc3 g6 Be3 c6 Qd2 b5
6 e4 d5 exd5 Qxd5 Nc3 Qa5 d4 Nf6 Nf3 c6 Bc4 Bf5
4 e4 g6 d4 Bg7 Nc3 d6 Be3 a6
3 e4 Nf6 e5 Nd5 d4 d6 Nf3 dxe5 Nxe5 c6
9 d4 Nf6 c4 e6 Nc3 Bb4 e3 O-O Bd3 d5 Nf3 c5 O-O
8 d4 Nf6 c4 e6 Nc3 Bb4 Qc2 O-O a3 Bxc3+ Qxc3 d5
7 d4 Nf6 c4 e6 Nf3 b6 g3 Ba6 b3 Bb4+ Bd2 Be7
6 d4 Nf6 c4 e6 Nf3 d5 Nc3 Bb4 cxd5 exd5 Bg5 h6
5 d4 Nf6 c4 e6 Nf3 d5 Nc3 Be7 Bf4 O-O e3 Nbd7
3 d4 Nf6 c4 e6 Nf3 Bb4+ Bd2 Qe7 g3 Nc6
9 d4 Nf6 c4 e6 g3 d5 Bg2 Be7 Nf3 O-O O-O dxc4 Qc2 a6 a4 Bd7
9 d4 Nf6 c4 g6 Nc3 Bg7 e4 d6 Nf3 O-O Be2 e5 O-O Nc6 d5 Ne7
4 d4 Nf6 c4 g6 Nc3 Bg7 e4 d6 f3 O-O Be3 e5
4 d4 Nf6 c4 g6 g3 Bg7 Bg2 O-O Nc3 d6 Nf3 Nbd7 O-O e5
7 d4 Nf6 c4 g6 Nc3 d5 cxd5 Nxd5 e4 Nxc3 bxc3 Bg7 Bc4 c5 Ne2 Nc6 Be3 O-O
3 d4 Nf6 c4 g6 Nc3 d5 Nf3 Bg7 Qb3 dxc4 Qxc4 O-O e4
3 d4 Nf6 c4 c5 d5 e6 Nc3 exd5 cxd5 d6 e4 g6
3 d4 Nf6 c4 c5 d5 b5 cxb5 a6 bxa6 g6
8 d4 Nf6 Bf4 d5 e3 c5 c3 Nc6 Nd2 e6 Ngf3 Bd6
7 d4 Nf6 Nf3 e6 Bg5 c5 e3 Be7
3 d4 Nf6 Bg5 Ne4 Bf4 d5 e3 c5
7 d4 d5 c4 e6 Nc3 Nf6 cxd5 exd5 Bg5 c6 e3 Be7 Bd3 Nbd7
5 d4 d5 c4 e6 Nc3 Nf6 Bg5 Be7 e3 O-O Nf3 h6 Bh4 b6
2 d4 d5 c4 e6 Nc3 c5 cxd5 exd5 Nf3 Nc6 g3 Nf6 Bg2 Be7
7 d4 d5 c4 c6 Nf3 Nf6 Nc3 dxc4 a4 Bf5 e3 e6 Bxc4 Bb4
7 d4 d5 c4 c6 Nf3 Nf6 Nc3 e6 e3 Nbd7 Bd3 dxc4 Bxc4 b5
3 d4 d5 c4 c6 cxd5 cxd5 Nc3 Nf6 Bf4 Nc6
5 d4 d5 c4 dxc4 Nf3 Nf6 e3 e6 Bxc4 c5 O-O a6
6 d4 d5 Bf4 Nf6 e3 c5 c3 Nc6 Nd2 e6 Ngf3 Bd6
4 d4 f5 g3 Nf6 Bg2 g6 Nf3 Bg7 O-O O-O c4 d6
3 d4 f5 g3 Nf6 Bg2 e6 Nf3 d5 O-O Bd6 c4 c6
9 c4 e5 Nc3 Nf6 Nf3 Nc6 g3 d5 cxd5 Nxd5 Bg2 Nb6
4 c4 e5 g3 Nc6 Bg2 g6 Nc3 Bg7
5 c4 c5 Nf3 Nf6 Nc3 Nc6 g3 g6 Bg2 Bg7
6 c4 Nf6 Nc3 e6 e4 d5 e5 d4
5 c4 e6 Nf3 d5 g3 Nf6 Bg2 Be7 O-O O-O b3
8 Nf3 d5 g3 Nf6 Bg2 c6 O-O Bg4 d3 Nbd7
5 Nf3 d5 c4 e6 g3 Nf6 Bg2 Be7 O-O O-O b3
7 Nf3 Nf6 c4 g6 Nc3 Bg7 e4 d6 d4 O-O Be2 e5 O-O Nc6 d5 Ne7
6 Nf3 Nf6 c4 b6 g3 Bb7 Bg2 e6 O-O Be7
3 Nf3 c5 c4 Nc6 d4 cxd4 Nxd4 Nf6 Nc3 e6
4 b3 e5 Bb2 Nc6 e3 Nf6 Bb5 Bd6
3 g3 d5 Bg2 Nf6 Nf3 c6 O-O Bg4
2 f4 d5 Nf3 g6 g3 Bg7 Bg2 Nf6
`
  .trim()
  .split('\n')
  .map((line) => {
    const [weight, ...sans] = line.split(' ');
    return { weight: Number(weight), sans };
  });
