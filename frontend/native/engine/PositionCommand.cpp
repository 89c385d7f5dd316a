#include "StockfishConfig.h"

#include "PositionCommand.h"

#include <stockfish/position.h>
#include <stockfish/uci.h>

#include <algorithm>
#include <deque>
#include <string_view>

namespace rookscout {
namespace {

constexpr auto kStartFen = "rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1";
constexpr size_t kBoardSize = 8;
constexpr size_t kStandardKingFile = 4;
constexpr size_t kNotFound = std::string::npos;
constexpr int kPawnCount = 8;
// Stockfish multiplies by both counters; these limits keep the products within an int.
constexpr int kMaxHalfmoveClock = 9'999;
constexpr int kMaxFullmoveNumber = 999'999;
constexpr size_t kMaxMoveCount = 2'000;

struct PieceLetters {
  char king, queen, rook, bishop, knight, pawn;
};
constexpr PieceLetters kWhiteLetters{'K', 'Q', 'R', 'B', 'N', 'P'};
constexpr PieceLetters kBlackLetters{'k', 'q', 'r', 'b', 'n', 'p'};

// One string for each rank, from the eighth down, with a space for an empty square.
using Board = std::vector<std::string>;

bool isOneOf(char character, std::string_view characters) {
  return characters.find(character) != kNotFound;
}

Board parsePlacement(const std::string& placement) {
  Board board(1);
  for (const char character : placement) {
    if (character == '/') {
      board.emplace_back();
    } else if (isOneOf(character, "12345678")) {
      board.back().append(character - '0', ' ');
    } else {
      requireValid(isOneOf(character, "KQRBNPkqrbnp"), "unknown piece letter");
      board.back().push_back(character);
    }
  }
  requireValid(board.size() == kBoardSize, "the board must have 8 ranks");
  for (const std::string& rank : board) {
    requireValid(rank.size() == kBoardSize, "a rank must have 8 squares");
  }
  return board;
}

int countPieces(const Board& board, char letter) {
  int pieceCount = 0;
  for (const std::string& rank : board) {
    pieceCount += static_cast<int>(std::count(rank.begin(), rank.end(), letter));
  }
  return pieceCount;
}

// The network has inputs for 32 pieces and a move list has room for 256 moves. Material that
// promotions can explain stays within both.
void checkMaterial(const Board& board, const PieceLetters& letters) {
  const auto countPromoted = [&](char letter, int initialCount) {
    return std::max(0, countPieces(board, letter) - initialCount);
  };
  const int promotedCount = countPromoted(letters.queen, 1) + countPromoted(letters.rook, 2) +
      countPromoted(letters.bishop, 2) + countPromoted(letters.knight, 2);
  const int pawnCount = countPieces(board, letters.pawn);
  const Board backRanks{board.front(), board.back()};
  requireValid(countPieces(board, letters.king) == 1, "each side must have one king");
  requireValid(pawnCount + promotedCount <= kPawnCount, "impossible material");
  requireValid(countPieces(backRanks, letters.pawn) == 0, "pawn on a back rank");
}

// Stockfish scans for the rook of a castling right without a bounds check.
void checkCastlingRight(const Board& board, char right, bool isChess960) {
  const bool isWhite = isOneOf(right, "KQABCDEFGH");
  requireValid(isWhite || isOneOf(right, "kqabcdefgh"), "unknown castling right");
  const PieceLetters& letters = isWhite ? kWhiteLetters : kBlackLetters;
  const std::string& backRank = isWhite ? board.back() : board.front();

  size_t rookFile = right - (isWhite ? 'A' : 'a');
  if (right == letters.king) {
    rookFile = backRank.rfind(letters.rook);
  } else if (right == letters.queen) {
    rookFile = backRank.find(letters.rook);
  }
  const size_t kingFile = backRank.find(letters.king);
  const bool hasRook = rookFile != kNotFound && backRank[rookFile] == letters.rook;
  requireValid(hasRook && kingFile != kNotFound, "castling right without its king and rook");

  const bool isRookInCorner = rookFile == 0 || rookFile == kBoardSize - 1;
  const bool isStandard = isRookInCorner && kingFile == kStandardKingFile;
  requireValid(isStandard || isChess960, "castling right needs UCI_Chess960");
}

bool isSquareName(const std::string& text) {
  return text.size() == 2 && isOneOf(text[0], "abcdefgh") && isOneOf(text[1], "12345678");
}

std::string readMoveCounters(CommandReader& reader) {
  if (!reader.hasToken() || reader.peekToken() == "moves") {
    return "0 1";
  }
  const int halfmoveClock = reader.readInteger(0, kMaxHalfmoveClock);
  const int fullmoveNumber = reader.readInteger(0, kMaxFullmoveNumber);
  return std::to_string(halfmoveClock) + " " + std::to_string(fullmoveNumber);
}

std::string readFen(CommandReader& reader, bool isChess960) {
  const std::string placement = reader.readToken();
  const std::string turn = reader.readToken();
  const std::string castlingRights = reader.readToken();
  const std::string enPassantSquare = reader.readToken();

  const Board board = parsePlacement(placement);
  checkMaterial(board, kWhiteLetters);
  checkMaterial(board, kBlackLetters);
  requireValid(turn == "w" || turn == "b", "the side to move must be w or b");
  if (castlingRights != "-") {
    for (const char right : castlingRights) {
      checkCastlingRight(board, right, isChess960);
    }
  }
  requireValid(enPassantSquare == "-" || isSquareName(enPassantSquare), "bad en passant square");
  return placement + " " + turn + " " + castlingRights + " " + enPassantSquare + " " +
      readMoveCounters(reader);
}

// Refuses the two kinds of position from which Stockfish's search would capture a king.
void checkKingSafety(const Stockfish::Position& position) {
  using namespace Stockfish;
  const Color mover = position.side_to_move();
  const Bitboard kingAttackers = position.attackers_to(position.square<KING>(~mover));
  requireValid(!(kingAttackers & position.pieces(mover)), "the side not to move is in check");

  // Stockfish tests an en passant capture against sliding checkers only.
  if (position.ep_square() != SQ_NONE) {
    const Bitboard pushedPawn = square_bb(position.ep_square() - pawn_push(mover));
    const Bitboard otherCheckers = position.checkers() & ~pushedPawn;
    requireValid(
        !(otherCheckers & position.pieces(KNIGHT, PAWN)),
        "the en passant square contradicts the check");
  }
}

std::vector<std::string> readMoves(CommandReader& reader) {
  requireValid(!reader.hasToken() || reader.readToken() == "moves", "expected moves");
  std::vector<std::string> moves;
  while (reader.hasToken()) {
    requireValid(moves.size() < kMaxMoveCount, "too many moves");
    moves.push_back(reader.readToken());
  }
  return moves;
}

// Stockfish stops at an illegal move without a word, and would analyse an earlier position.
void checkLegality(const PositionCommand& command, bool isChess960) {
  std::deque<Stockfish::StateInfo> states(1);
  Stockfish::Position position;
  position.set(command.fen, isChess960, &states.back());
  checkKingSafety(position);
  for (const std::string& uciMove : command.moves) {
    const Stockfish::Move move = Stockfish::UCIEngine::to_move(position, uciMove);
    requireValid(move != Stockfish::Move::none(), "illegal move");
    position.do_move(move, states.emplace_back());
  }
}

} // namespace

PositionCommand readPositionCommand(CommandReader& reader, bool isChess960) {
  const std::string kind = reader.readToken();
  requireValid(kind == "startpos" || kind == "fen", "expected startpos or fen");
  PositionCommand command;
  command.fen = kind == "fen" ? readFen(reader, isChess960) : kStartFen;
  command.moves = readMoves(reader);
  checkLegality(command, isChess960);
  return command;
}

} // namespace rookscout
