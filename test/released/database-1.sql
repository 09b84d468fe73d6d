-- A dump of what a release wrote. It never changes.
BEGIN TRANSACTION;
CREATE TABLE daysOff (id TEXT PRIMARY KEY, startDate TEXT NOT NULL, endDate TEXT NOT NULL, label TEXT NOT NULL);
INSERT INTO "daysOff" VALUES('94c2af23-3406-4595-9176-a43894ec614d','2027-03-10','2027-03-12','Alps');
CREATE TABLE events (
     "key" TEXT NOT NULL, id TEXT NOT NULL, calendarId TEXT NOT NULL, title TEXT NOT NULL,
     start INTEGER NOT NULL, "end" INTEGER NOT NULL, allDay INTEGER NOT NULL, startDate TEXT, endDate TEXT,
     cancelled INTEGER NOT NULL, declined INTEGER);
INSERT INTO "events" VALUES('work-event-0 1804100400000','work-event-0','work','Astreinte',1804100400000,1804111200000,0,NULL,NULL,0,NULL);
INSERT INTO "events" VALUES('work-event-1 1804179600000','work-event-1','work','Town hall',1804179600000,1804183200000,0,NULL,NULL,0,1);
INSERT INTO "events" VALUES('feasts-event-0 2027-10-31','feasts-event-0','feasts','Halloween',1824933600000,1825023599000,1,'2027-10-31','2027-10-31',0,NULL);
CREATE TABLE hiddenMarks (mark TEXT PRIMARY KEY);
INSERT INTO "hiddenMarks" VALUES('holiday HALLOWEEN');
CREATE TABLE keywords (id TEXT PRIMARY KEY, kind TEXT NOT NULL, text TEXT NOT NULL);
INSERT INTO "keywords" VALUES('60f03ad6-e348-47aa-9a89-c4ec65298b42','oncall','on call');
INSERT INTO "keywords" VALUES('e08020cb-aebe-43a9-96af-fe2293206327','oncall','on-call');
INSERT INTO "keywords" VALUES('37ae64d0-ed92-4e26-aed3-c9bbf74c00fe','oncall','Pikett');
INSERT INTO "keywords" VALUES('19728c10-454a-4985-a527-0bbeefbefde2','vacation','vacation');
INSERT INTO "keywords" VALUES('2c774c2a-54cc-4cb5-aa31-d62cc1a88d6a','vacation','OOO');
INSERT INTO "keywords" VALUES('d0b4c679-024d-4a0c-9c77-409f56cc246f','vacation','holiday');
INSERT INTO "keywords" VALUES('c1b94349-500a-41ef-bf01-a16faffdbf13','oncall','Astreinte');
CREATE TABLE overrides (kind TEXT NOT NULL, start INTEGER NOT NULL, until INTEGER NOT NULL);
INSERT INTO "overrides" VALUES('block',1803999600000,1804055400000);
CREATE TABLE shifts (id TEXT PRIMARY KEY, start INTEGER NOT NULL, "end" INTEGER NOT NULL, note TEXT NOT NULL);
INSERT INTO "shifts" VALUES('a4f6a3d6-3188-49ca-afd1-fcf886b933cf',1804266000000,1804316400000,'Release “β”');
CREATE TABLE transitions (at INTEGER PRIMARY KEY, blocked INTEGER NOT NULL, reason TEXT NOT NULL);
INSERT INTO "transitions" VALUES(1803999600000,1,'{"code":"block"}');
INSERT INTO "transitions" VALUES(1804055400000,0,'{"code":"workHours"}');
INSERT INTO "transitions" VALUES(1804089600000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804100400000,0,'{"code":"onCall","until":1804111200000}');
INSERT INTO "transitions" VALUES(1804111200000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804147200000,0,'{"code":"workHours"}');
INSERT INTO "transitions" VALUES(1804176000000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804233600000,0,'{"code":"workHours"}');
INSERT INTO "transitions" VALUES(1804262400000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804266000000,0,'{"code":"onCall","until":1804316400000}');
INSERT INTO "transitions" VALUES(1804316400000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804492800000,0,'{"code":"workHours"}');
INSERT INTO "transitions" VALUES(1804521600000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804579200000,0,'{"code":"workHours"}');
INSERT INTO "transitions" VALUES(1804608000000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1804633200000,1,'{"code":"dayOff"}');
INSERT INTO "transitions" VALUES(1804892400000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1805097600000,0,'{"code":"workHours"}');
INSERT INTO "transitions" VALUES(1805126400000,1,'{"code":"outsideHours"}');
INSERT INTO "transitions" VALUES(1805184000000,0,'{"code":"workHours"}');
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
PRAGMA user_version = 1;
