import { z } from 'zod';
import { idParams, text } from '../api/fields';
import { route } from '../api/route';

const domain = text(253)
  .trim()
  .toLowerCase()
  .regex(z.regexes.domain, 'Must be a domain, such as example.com');

const newProvider = z.object({
  issuer: text(500).pipe(z.url({ protocol: /^https?$/, error: 'Must be an https:// address' })),
  clientId: text(500).min(1),
  clientSecret: text(2000).min(1, 'A client secret is needed'),
  domains: z.array(domain).min(1).max(100),
});
export type NewProvider = z.infer<typeof newProvider>;

const providerSummary = z.object({
  issuer: z.string(),
  clientId: z.string(),
  domains: z.array(z.string()),
  /** To be registered with the provider. */
  redirectUri: z.string(),
});
export type ProviderSummary = z.infer<typeof providerSummary>;

const resource = {
  path: '/operator/teams/{id}/sso',
  access: 'operator',
  params: idParams,
} as const;

export const singleSignOnOperatorRoutes = {
  set: route({
    ...resource,
    method: 'PUT',
    summary: "Set a team's OpenID Connect provider, after checking that it answers",
    body: newProvider,
    reply: providerSummary,
  }),
  get: route({
    ...resource,
    method: 'GET',
    summary: "A team's provider, without its secret",
    reply: providerSummary,
  }),
  remove: route({ ...resource, method: 'DELETE', summary: "Turn a team's single sign-on off" }),
};
