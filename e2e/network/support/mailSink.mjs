// An SMTP server that prints each mail as a line of JSON. Arguments: address, then the server's options as JSON.
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const [address, options] = process.argv.slice(2);

new SMTPServer({
    ...JSON.parse(options),
    disableReverseLookup: true,
    // It would take a password in the clear, so any encryption is the sender's own choice.
    allowInsecureAuth: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    async onData(stream, { envelope }, done) {
        console.log(JSON.stringify({ to: envelope.rcptTo[0].address, raw: await text(stream) }));
        done();
    },
})
    .on('error', (error) => console.error(error.message))
    .listen(587, address, () => console.log('listening'));
