-- A dump of what a release wrote. It never changes.
BEGIN TRANSACTION;
CREATE TABLE daysOff (id TEXT PRIMARY KEY, startDate TEXT NOT NULL, endDate TEXT NOT NULL, label TEXT NOT NULL);
INSERT INTO "daysOff" VALUES('93e824a8-8232-4d2e-be5d-77c1657a98f9','2027-03-10','2027-03-12','Alps');
CREATE TABLE keywords (id TEXT PRIMARY KEY, kind TEXT NOT NULL, text TEXT NOT NULL);
INSERT INTO "keywords" VALUES('6d76e58f-3ece-4205-b35e-3c12cf42d615','oncall','on call');
INSERT INTO "keywords" VALUES('dd3ffc12-0685-4684-a3f2-64e0acc99d5d','oncall','on-call');
INSERT INTO "keywords" VALUES('a874464c-b8b5-4d4f-a3d8-e091bd0aec13','oncall','Pikett');
INSERT INTO "keywords" VALUES('57ab3b7b-a366-47d9-bc8c-1b949d33d2ba','oncall','Pikettdienst');
INSERT INTO "keywords" VALUES('48b1f249-1e1c-4611-9914-d597147d2666','vacation','vacation');
INSERT INTO "keywords" VALUES('857df141-efe2-4895-9112-f68c93bd5a6f','vacation','OOO');
INSERT INTO "keywords" VALUES('0471a59e-c5e3-43f0-90f0-fe86833cc26e','vacation','holiday');
INSERT INTO "keywords" VALUES('51ed801c-c47a-41d6-b3cf-5599876dcb4c','vacation','out of office');
INSERT INTO "keywords" VALUES('3ff666f2-66aa-48be-a4e6-be80a13a746e','vacation','time off');
INSERT INTO "keywords" VALUES('b20003c2-3cd6-4ad9-9a09-772ff0839a73','vacation','PTO');
INSERT INTO "keywords" VALUES('f7550b68-2957-431f-86d2-9b5290c72411','vacation','annual leave');
INSERT INTO "keywords" VALUES('acf3f8fd-3f61-47a8-9600-7df7ea429251','vacation','Ferien');
INSERT INTO "keywords" VALUES('37503173-6c73-4190-849a-e5f1136bd531','vacation','Urlaub');
INSERT INTO "keywords" VALUES('33f009dc-0029-4bb0-9946-68111cb8c691','oncall','Astreinte');
CREATE TABLE marks (mark TEXT PRIMARY KEY, hidden INTEGER NOT NULL);
INSERT INTO "marks" VALUES('event RUN',1);
INSERT INTO "marks" VALUES('event RUN
1804611600000',0);
CREATE TABLE overrides (kind TEXT NOT NULL, start INTEGER NOT NULL, until INTEGER NOT NULL);
INSERT INTO "overrides" VALUES('block',1803999600000,1804021200000);
CREATE TABLE shifts (id TEXT PRIMARY KEY, start INTEGER NOT NULL, "end" INTEGER NOT NULL, note TEXT NOT NULL);
INSERT INTO "shifts" VALUES('4ac1eb8e-e658-409f-8b21-a7ac6e25e8bd',1804266000000,1804316400000,'Release “β”');
CREATE TABLE workDays (
     weekday INTEGER PRIMARY KEY, enabled INTEGER NOT NULL, startMin INTEGER NOT NULL, endMin INTEGER NOT NULL);
INSERT INTO "workDays" VALUES(1,1,540,1020);
INSERT INTO "workDays" VALUES(2,1,540,1020);
INSERT INTO "workDays" VALUES(3,1,450,1020);
INSERT INTO "workDays" VALUES(4,1,540,1020);
INSERT INTO "workDays" VALUES(5,1,540,1020);
INSERT INTO "workDays" VALUES(6,0,540,1020);
INSERT INTO "workDays" VALUES(7,0,540,1020);
COMMIT;
PRAGMA user_version = 2;
