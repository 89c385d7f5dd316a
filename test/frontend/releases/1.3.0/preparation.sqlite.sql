CREATE TABLE applied_migrations (id TEXT PRIMARY KEY);
INSERT INTO applied_migrations VALUES ('create-tables');
CREATE TABLE dossiers (
        userId TEXT NOT NULL, playerId TEXT NOT NULL, savedAt INTEGER NOT NULL, openedAt INTEGER,
        player TEXT NOT NULL, dossier TEXT NOT NULL, PRIMARY KEY (userId, playerId));
INSERT INTO dossiers VALUES ('d931d723-bc50-4991-a16b-64eda1ea40b3', '1000001', 1799620498229, 1799620498230, '{"id":"1000001","name":"Doe, Ada","country":null,"federation":null,"title":"none","fideId":"1000001","birthYear":null,"ratings":{"standard":null,"rapid":null,"blitz":null},"gameCount":1}', '{"player":{"id":"1000001","name":"Doe, Ada","country":null,"federation":null,"title":"none","fideId":"1000001","birthYear":null,"ratings":{"standard":null,"rapid":null,"blitz":null},"gameCount":1},"links":[],"ownNameIds":[0],"names":[["Doe, Ada",1000001],["Roe, Ben",null]],"events":[["?","?"]],"games":"ARcAAAABAAAAAAAAAAAAAAAAADADs+CjUA==","masterBook":"FJk0AwEBywYBZAAAALPTAYYBAX4LAWQAAABUt/4UAQGKBgFkAAAA88OaQAEBNAsBZAAAAA=="}');
CREATE TABLE packs (
        id INTEGER PRIMARY KEY AUTOINCREMENT, userId TEXT NOT NULL, name TEXT NOT NULL,
        players TEXT NOT NULL);
INSERT INTO packs VALUES (1, 'd931d723-bc50-4991-a16b-64eda1ea40b3', 'Open', '[{"id":"1000001","name":"Doe, Ada","country":null,"federation":null,"title":"none","fideId":"1000001","birthYear":null,"ratings":{"standard":null,"rapid":null,"blitz":null},"gameCount":1}]');
