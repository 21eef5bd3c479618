import {startDevServer} from '../../dev/server/devServer';
import {DEFAULT_CONFIG} from '../../server/config';

// All tests share one client address.
const config = {...DEFAULT_CONFIG, rateLimitPerMinute: 10000};

startDevServer({host: '127.0.0.1', port: Number(process.env.PORT), config});
