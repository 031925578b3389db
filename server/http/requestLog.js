/** Logs the route's pattern, never its ids, search terms, body or caller. */
export const requestLog = log => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms });
  });
  next();
};
