// Loaded into the Firebase CLI. With all functions in one process, the CLI names the function over
// one channel and sends its request over another. On a kept connection the request can overtake
// the name and run the wrong function; a new connection always arrives second.
import http from 'node:http';

http.globalAgent = new http.Agent({ keepAlive: false });
