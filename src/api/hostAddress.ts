import ipaddr from 'ipaddr.js';
import Url from 'url-parse';

const DEFAULT_PORT = '6649';
const PRIVATE_RANGES = ['loopback', 'private', 'carrierGradeNat', 'uniqueLocal', 'linkLocal'];
const PRIVATE_DOMAIN = /\.(local|lan|internal|home\.arpa|ts\.net|netbird\.(cloud|selfhosted))$/;
const DOMAIN_NAME = /^[a-z0-9_-]+(\.[a-z0-9_-]+)*$/;

export type ParsedAddress = { baseUrl: string; error?: undefined } | { error: string };

function isPrivateHost(host: string): boolean {
  if (ipaddr.isValid(host)) {
    return PRIVATE_RANGES.includes(ipaddr.process(host).range());
  }
  return !host.includes('.') || PRIVATE_DOMAIN.test(host);
}

/** Turns a typed address into a base URL. Plain HTTP is allowed only on private networks. */
export function parseHostAddress(input: string): ParsedAddress {
  const text = input.replace(/\s/g, '');
  const hasScheme = text.includes('://');
  const url = new Url(hasScheme ? text : `http://${text}`, {});
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isValidHost = ipaddr.isValid(host) || DOMAIN_NAME.test(host);
  const isValidPort = Number(url.port) <= 65535;
  if (!isValidHost || !isValidPort || url.auth || !['http:', 'https:'].includes(url.protocol)) {
    return { error: 'Enter the address that “moggy pair” shows, such as 100.64.0.7:6649.' };
  }
  const isPrivate = isPrivateHost(host);
  if (hasScheme && url.protocol === 'http:' && !isPrivate) {
    return { error: 'This address is on the public internet. Use https, or a private network.' };
  }
  const protocol = isPrivate ? url.protocol : 'https:';
  const port = url.port || (!hasScheme && isPrivate ? DEFAULT_PORT : '');
  const path = url.pathname.replace(/\/+$/, '');
  return { baseUrl: `${protocol}//${url.hostname}${port && `:${port}`}${path}` };
}

/** Reads the QR code of `moggy pair`. Returns undefined for any other content. */
export function parsePairingLink(content: string): { url: string; code: string } | undefined {
  if (!content.startsWith('moggy://pair?')) {
    return undefined;
  }
  const { url, code } = new Url(content, {}, true).query;
  return url && code ? { url, code } : undefined;
}
