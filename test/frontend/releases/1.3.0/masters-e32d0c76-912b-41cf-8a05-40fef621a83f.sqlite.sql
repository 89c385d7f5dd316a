CREATE TABLE applied_chunks (id INTEGER PRIMARY KEY);
INSERT INTO applied_chunks VALUES (1);
INSERT INTO applied_chunks VALUES (2);
INSERT INTO applied_chunks VALUES (3);
INSERT INTO applied_chunks VALUES (4);
INSERT INTO applied_chunks VALUES (5);
CREATE TABLE game_blocks (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
INSERT INTO game_blocks VALUES (0, X'001701000002000001000000000000000000003003B3E0A350');
CREATE TABLE index_rows (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
INSERT INTO index_rows VALUES (0, X'010102000101010102');
INSERT INTO index_rows VALUES (1099511627776, X'02000000000000000000000000000000000000000000000000000000000000000000000000000200000000000000000000000000020000000000000000000000000028A9CF50DD5D');
INSERT INTO index_rows VALUES (1099511627872, X'01');
INSERT INTO index_rows VALUES (1099511627888, X'01');
INSERT INTO index_rows VALUES (1169035769936, X'01');
INSERT INTO index_rows VALUES (1309776479792, X'01');
INSERT INTO index_rows VALUES (1448715269936, X'01');
INSERT INTO index_rows VALUES (1448715269952, X'01');
CREATE TABLE names (id INTEGER PRIMARY KEY, name TEXT, fideId INTEGER);
INSERT INTO names VALUES (1, 'Doe, Ada', 1000001);
INSERT INTO names VALUES (2, 'Roe, Ben', NULL);
CREATE TABLE events (id INTEGER PRIMARY KEY, name TEXT, site TEXT, searchText TEXT);
INSERT INTO events VALUES (1, '?', '?', ' ');
CREATE TABLE players (
    id INTEGER PRIMARY KEY, name TEXT, federation TEXT, title TEXT, womensTitle TEXT,
    birthYear INTEGER, standardRating INTEGER, rapidRating INTEGER, blitzRating INTEGER,
    gameCount INTEGER, strength INTEGER, searchTerms TEXT, nameIds TEXT, links TEXT);
INSERT INTO players VALUES (-2, 'Roe, Ben', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, 0, ' ro ben - ro ben ', '[2]', NULL);
INSERT INTO players VALUES (1000001, 'Doe, Ada', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, 0, 'doe adado ada ', '[1]', NULL);
CREATE TABLE player_keys (
    key TEXT, playerId INTEGER, PRIMARY KEY (key, playerId)) WITHOUT ROWID;
INSERT INTO player_keys VALUES ('ada', 1000001);
INSERT INTO player_keys VALUES ('adado', 1000001);
INSERT INTO player_keys VALUES ('ben', -2);
INSERT INTO player_keys VALUES ('doe', 1000001);
INSERT INTO player_keys VALUES ('ro', -2);
CREATE INDEX players_by_federation ON players (federation, strength);
CREATE INDEX title_holders ON players (strength, id, title, womensTitle, federation)
    WHERE title IS NOT NULL;
CREATE INDEX strong_players ON players (strength, searchTerms)
    WHERE strength >= 2200;
