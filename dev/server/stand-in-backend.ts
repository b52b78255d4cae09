import { readSettings, smtpMailer } from '@cardfold/server';
import cors from 'cors';
import express from 'express';
import { createStandIn, type Fault } from '../stand-in/index.ts';
import { corsFor } from './cors.ts';
import { sampleRates } from './sample-rates.ts';

const FAULTS: Record<string, Fault | null> = {
  401: 'signedOut',
  429: 'tooManyRequests',
  timeout: 'timeout',
  nothing: null,
};

const settings = readSettings(process.env);
const standIn = createStandIn({
  mailer: smtpMailer(settings),
  rates: sampleRates,
  publicUrl: settings.publicUrl,
});

const app = express().set('etag', false);
for (const [name, fault] of Object.entries(FAULTS)) {
  app.put(`/simulate/${name}`, (_request, response) => {
    standIn.simulate(fault);
    response.sendStatus(204);
  });
}
app.use(cors(corsFor(settings)), standIn.app).listen(settings.port, settings.host);
