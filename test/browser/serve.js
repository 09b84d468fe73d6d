const { createServer } = require('node:http');
const sirv = require('sirv');

createServer(sirv('dist/web')).listen(8790, '127.0.0.1');
