-- A dump of what a release wrote. It never changes.
BEGIN TRANSACTION;
CREATE TABLE daysOff (id TEXT PRIMARY KEY, startDate TEXT NOT NULL, endDate TEXT NOT NULL, label TEXT NOT NULL);
INSERT INTO "daysOff" VALUES('c7a9f7d7-460e-4dd1-8ce7-40a88dca8679','2027-03-10','2027-03-12','Alps');
CREATE TABLE keywords (id TEXT PRIMARY KEY, kind TEXT NOT NULL, text TEXT NOT NULL);
INSERT INTO "keywords" VALUES('0a923983-9c15-43d4-8fc4-5c8139f9f859','oncall','on call');
INSERT INTO "keywords" VALUES('712c65ad-1487-41e9-a5b8-5e2547f382be','oncall','on-call');
INSERT INTO "keywords" VALUES('b46521a1-2bba-4c1e-a509-1dc5f7eab389','oncall','Pikett');
INSERT INTO "keywords" VALUES('162073cc-5a9e-4d32-b8a0-02e9e3422a55','oncall','Pikettdienst');
INSERT INTO "keywords" VALUES('657fbc10-46e6-4212-8b28-bd57dd19115c','vacation','vacation');
INSERT INTO "keywords" VALUES('d529f41e-d90f-48fd-b290-8e66bdf10bb1','vacation','OOO');
INSERT INTO "keywords" VALUES('3c4b10de-d46b-4874-b86f-da26fdf46283','vacation','holiday');
INSERT INTO "keywords" VALUES('335fcc4d-c90c-45f2-8336-db326141449c','vacation','out of office');
INSERT INTO "keywords" VALUES('1b9ebd3d-a1b9-46fe-948d-71e907223f55','vacation','time off');
INSERT INTO "keywords" VALUES('d448178b-20e0-4b56-91ad-d8cd9c0737ea','vacation','PTO');
INSERT INTO "keywords" VALUES('126cb816-91a0-4905-a4f4-e663fc4137be','vacation','annual leave');
INSERT INTO "keywords" VALUES('a6f7bdb4-5fdb-43d0-8d19-7bfb4d68a5ff','vacation','Ferien');
INSERT INTO "keywords" VALUES('4366d292-a974-4c59-99aa-e7a4a8be7f4e','vacation','Urlaub');
INSERT INTO "keywords" VALUES('490a137c-0043-41c7-9d93-0a6be2199faf','oncall','Astreinte');
CREATE TABLE marks (role TEXT, origin TEXT, title TEXT NOT NULL,
    times TEXT, occurrence TEXT, eventKey TEXT, hidden INTEGER NOT NULL);
INSERT INTO "marks" VALUES('work','own','Run',NULL,NULL,NULL,1);
INSERT INTO "marks" VALUES('work','own','Run','1804611600000 1804615200000',NULL,NULL,0);
INSERT INTO "marks" VALUES('work','invitation','Approved time off','2027-03-15 2027-03-15',NULL,NULL,0);
CREATE TABLE overrides (kind TEXT NOT NULL, start INTEGER NOT NULL, until INTEGER NOT NULL);
INSERT INTO "overrides" VALUES('block',1803999600000,1804021200000);
CREATE TABLE shifts (id TEXT PRIMARY KEY, start INTEGER NOT NULL, "end" INTEGER NOT NULL, note TEXT NOT NULL);
INSERT INTO "shifts" VALUES('b13bb635-c1b4-4b90-8410-efc426940cae',1804266000000,1804316400000,'Release “β”');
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
PRAGMA user_version = 3;
