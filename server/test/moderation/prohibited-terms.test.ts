import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { containsTerm } from '../../src/services/share/prohibited-terms/term-matching.ts';
import { createResident, signInOperator } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { createOpenPost, postSharePost } from '../support/share.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function postTerm(term) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.post('/operator/prohibited-terms', { term });
}

describe('containsTerm', () => {
  it.each([
    ['전자담배를 드려요', '담배', true],
    ['담.배 나눔', '담배', true],
    ['전자 담배를 드려요', '전자담배', true],
    ['ＶＡＰＥ pen', 'vape', true],
    ['남은 술 드려요', '술', true],
    ['미술 도구', '술', false],
    ['침대 마루에 있어요', '대마', false],
    ['선풍기 2대 마포구', '대마', false],
    ['Burgundy sofa', 'gun', false],
  ])('for "%s" and %s returns %s', (text, term, expected) => {
    expect(containsTerm(text, term)).toBe(expected);
  });

  it('finds a term whatever separates its characters', () => {
    const termArbitrary = fc.stringMatching(/^([가-힣]{1,6}|[a-z]{1,8})$/);
    const separatorArbitrary = fc.constantFrom('', ' ', '.', ' * ', '\u200b');

    fc.assert(
      fc.property(termArbitrary, separatorArbitrary, (term, separator) => {
        expect(containsTerm(`남은 ${[...term].join(separator)} 드려요`, term)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['title', '수면제'],
  ['description', '항생제'],
])('rejects a new post whose %s has a term, and names the term', async (field, term) => {
  await getSuccessBody(postTerm(term));
  const owner = await createResident(testContext);

  const response = await postSharePost(testContext, owner, { [field]: `남은 ${term}를 드려요` });

  expect(response.body).toMatchObject({ code: 'PROHIBITED_TERM', params: { term } });
});

it('rejects an edit that adds a term', async () => {
  await getSuccessBody(postTerm('담배'));
  const { owner, post } = await createOpenPost(testContext);

  const response = await owner.apiClient.patch(`/share-posts/${post.id}`, { title: '담배' });

  expect(response.body.code).toBe('PROHIBITED_TERM');
});

it('accepts a post once its term is deleted', async () => {
  const { id } = await getSuccessBody(postTerm('와인'));
  const operator = await signInOperator(testContext);
  const owner = await createResident(testContext);

  await operator.apiClient.delete(`/operator/prohibited-terms/${id}`);

  expect((await postSharePost(testContext, owner, { title: '와인 잔' })).status).toBe(201);
});

it('rejects another spelling of a listed term', async () => {
  await getSuccessBody(postTerm('air gun'));

  expect((await postTerm('AirGun')).body.code).toBe('ALREADY_EXISTS');
});
