import type { EntryFields } from '@holgabun/contracts/catalog/dictionary';

/** Cases that change an item's answer. */
export const CONDITIONS = {
  tooLarge: {
    wasteType: 'bulky',
    text: '종량제봉투에 들어가지 않는 크기라면 대형폐기물로 신고해요.',
    englishText: 'If it does not fit in a standard trash bag, report it as bulky waste.',
  },
  tooLargeToRecycle: {
    wasteType: 'bulky',
    text: '수거함에 들어가지 않을 만큼 크면 대형폐기물로 신고해요.',
    englishText: 'If it is too large for the recycling bin, report it as bulky waste.',
  },
  tooLargeForSack: {
    wasteType: 'bulky',
    text: '불연성 마대에 들어가지 않는 크기라면 대형폐기물로 신고해요.',
    englishText: 'If it does not fit in a non-combustible sack, report it as bulky waste.',
  },
  fitsInBag: {
    wasteType: 'general',
    text: '종량제봉투에 넣고 묶을 수 있는 크기라면 일반쓰레기로 버려도 돼요.',
    englishText: 'If it fits in a standard trash bag that you can tie shut, it is general waste.',
  },
  broken: {
    wasteType: 'non_combustible',
    text: '깨졌다면 신문지로 감싸 불연성 마대에 담아요.',
    englishText: 'If it is broken, wrap it in newspaper and use a non-combustible sack.',
  },
  fewPieces: {
    wasteType: 'general',
    text: '양이 아주 적으면 잘 감싸 종량제봉투에 넣도록 하는 지역이 많아요.',
    englishText:
      'Many districts accept a very small amount, well wrapped, in a standard trash bag.',
  },
  soiled: {
    wasteType: 'general',
    text: '음식물이나 기름 같은 이물질이 지워지지 않으면 종량제봉투에 버려요.',
    englishText: 'If food, oil or other residue will not come off, use a standard trash bag.',
  },
  mixedMaterials: {
    wasteType: 'general',
    text: '복합 재질이라 떼어 낼 수 없거나 도포·첩합 표시가 있으면 종량제봉투에 버려요.',
    englishText:
      'If its materials do not come apart, or its recycling mark is crossed out, use a standard trash bag.',
  },
  coated: {
    wasteType: 'general',
    text: '찢었을 때 비닐 코팅이 보이거나 금박·은박이 있으면 종량제봉투에 버려요.',
    englishText: 'If it has foil, or shows plastic film when torn, use a standard trash bag.',
  },
  wornOut: {
    wasteType: 'general',
    text: '젖었거나 찢어졌거나 얼룩이 심하면 종량제봉투에 버려요.',
    englishText: 'If it is wet, torn or badly stained, use a standard trash bag.',
  },
  wearable: {
    wasteType: 'recyclable',
    text: '깨끗하고 다시 쓸 수 있다면 의류수거함에 적힌 수거 품목을 확인하고 넣어요.',
    englishText:
      'If it is clean and usable, a clothing bin takes it where its label lists the item.',
  },
  allMetal: {
    wasteType: 'recyclable',
    text: '스테인리스, 알루미늄 같은 금속으로만 된 것은 고철로 분리배출해요.',
    englishText: 'If it is all metal, recycle it as scrap metal.',
  },
  allPlastic: {
    wasteType: 'recyclable',
    text: '한 가지 플라스틱으로만 된 것은 씻어서 플라스틱류로 분리배출해요.',
    englishText: 'If it is made of one kind of plastic, rinse it and recycle it with plastics.',
  },
  allPaper: {
    wasteType: 'recyclable',
    text: '코팅되지 않은 깨끗한 종이 부분은 떼어서 종이류로 분리배출해요.',
    englishText: 'Clean, uncoated paper parts can be removed and recycled with paper.',
  },
  allFilm: {
    wasteType: 'recyclable',
    text: '비닐로만 된 깨끗한 것은 비닐류로 분리배출해요.',
    englishText: 'If it is clean and made only of plastic film, recycle it with film.',
  },
  ceramicOrGlass: {
    wasteType: 'non_combustible',
    text: '도자기나 내열유리, 돌로 된 것은 불연성 마대에 담아요.',
    englishText: 'If it is ceramic, heat-resistant glass or stone, use a non-combustible sack.',
  },
  woodOrSilicone: {
    wasteType: 'general',
    text: '나무, 실리콘, 고무, 섬유, 가죽으로 된 것은 종량제봉투에 버려요.',
    englishText: 'If it is wood, silicone, rubber, fabric or leather, use a standard trash bag.',
  },
  batteryInside: {
    wasteType: 'electronic',
    text: '건전지는 빼서 폐건전지함에 넣어요. 배터리가 빠지지 않으면 소형 폐가전으로 배출해요.',
    englishText:
      'Take batteries out for the battery box. If the battery is built in, it is a small appliance.',
  },
  powered: {
    wasteType: 'electronic',
    text: '전기로 작동하는 전동·디지털 제품이라면 폐가전으로 배출해요.',
    englishText: 'If it runs on electricity, dispose of it as e-waste.',
  },
  dismantled: {
    wasteType: 'bulky',
    text: '모터나 냉각기를 떼어 냈거나 심하게 부서졌다면 무상수거가 안 되니 대형폐기물로 신고해요.',
    englishText:
      'The free service refuses an appliance that is stripped or badly broken. Report it as bulky waste.',
  },
  noCollectionBox: {
    wasteType: 'bulky',
    text: '가까운 수거함이 없거나 수거함보다 크면 대형폐기물로 신고해요. 수수료를 받지 않는 지역도 많아요.',
    englishText:
      'If no collection box is near or large enough, report it as bulky waste. Many districts waive the fee.',
  },
  renovation: {
    wasteType: 'construction',
    text: '집수리나 인테리어 공사에서 많이 나왔다면 공사장 생활폐기물로 배출해요.',
    englishText: 'A large amount from repairs or remodelling is construction waste.',
  },
  singlePiece: {
    wasteType: 'bulky',
    text: '마대에 들어가지 않는 자재가 한두 개뿐이라면 대형폐기물로 받는 지역도 있어요.',
    englishText: 'Some districts take one or two pieces that do not fit in a sack as bulky waste.',
  },
  asbestos: {
    wasteType: 'hazardous',
    text: '2009년 이전에 시공한 천장재와 벽재에는 석면이 있을 수 있어요. 뜯기 전에 시·군·구청에 문의해요.',
    englishText:
      'Ceiling and wall boards fitted before 2009 may contain asbestos. Ask your district before removing them.',
  },
  emptyContainer: {
    wasteType: 'general',
    text: '다 써서 굳은 찌꺼기만 남은 용기는 종량제봉투에 버려요.',
    englishText: 'A used-up container with only dried residue goes in a standard trash bag.',
  },
  saltyPaste: {
    wasteType: 'general',
    text: '염분 때문에 장류를 일반쓰레기로 받는 지역도 많아요. 그런 곳에서는 새지 않게 싸서 종량제봉투에 버려요.',
    englishText:
      'Many districts treat salty pastes as general waste. There, seal it and use a standard trash bag.',
  },
  hardParts: {
    wasteType: 'general',
    text: '뼈, 껍데기, 단단한 씨와 꼭지, 흙 묻은 뿌리는 골라내 종량제봉투에 버려요.',
    englishText: 'Bones, shells, hard pits, stems and muddy roots go in a standard trash bag.',
  },
} satisfies Record<string, EntryFields['conditions'][number]>;

export type ConditionKey = keyof typeof CONDITIONS;
