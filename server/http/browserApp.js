import { join } from 'node:path';
import compression from 'compression';
import express from 'express';

/** Serves the built browser app. Any path that is not a file is one of its screens. */
export const browserApp = directory =>
  express
    .Router()
    .use(compression())
    .use(
      '/assets',
      express.static(join(directory, 'assets'), {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    )
    .use(express.static(directory))
    .get('/{*screen}', (req, res) => res.sendFile('index.html', { root: directory }));
