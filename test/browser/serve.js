const { createServer } = require('node:http');
const sirv = require('sirv');

createServer(sirv('dist/web')).listen(Number(process.argv[2]), '127.0.0.1');
