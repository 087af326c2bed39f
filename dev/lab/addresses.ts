/** The lab's internet. Every address here is reserved for documentation. */
export const SERVER = '203.0.113.10';
export const SECOND_SERVER = '203.0.113.11';
export const SERVER_V6 = '2001:db8::10';
export const SILENT = '203.0.113.200';
export const SERVERS = [SERVER, SECOND_SERVER, SERVER_V6];

export const DOMAIN = 'example.test';
export const ECHO_PORT = 7;
/** Over UDP, puts the sender's port in the first two bytes and sends the datagram back. */
export const MIRROR_PORT = 8;
/** Over TCP, accepts, and then neither reads nor closes. */
export const DEAF_PORT = 9;
/** Over TCP, waits for the end of input and a second more, and then sends `LATE_BYTES` of the pattern. */
export const LATE_PORT = 10;
export const LATE_BYTES = 5_000_000;
/** Over TCP, answers each read with the number of bytes so far, as a double. */
export const COUNT_PORT = 11;

/** The two ends of the phone's mobile data. */
export const MOBILE = '198.51.100.2';
export const MOBILE_V6 = '2001:db8:1::2';
export const CARRIER = '198.51.100.1';
export const CARRIER_V6 = '2001:db8:1::1';

/** Android's address for the owner of a Wi-Fi Direct group. */
export const GROUP_OWNER = '192.168.49.1';

/** The phone, as a computer sees it inside the tunnel. */
export const GATEWAY = '10.47.80.1';
