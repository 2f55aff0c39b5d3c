import type { NamedEntry } from './proposals.ts';

function defineEntry(entryId: string, name: string, englishName: string): NamedEntry {
  return { entryId, name, englishName };
}

/** The starter dictionary entries in the item grid. They are bundled so that the grid works offline. */
export const ROOMS = [
  {
    name: 'bedroom',
    entries: [
      defineEntry('d03e7ded-ca6a-5ff6-8c13-76394e252bcb', '침대 프레임', 'Bed frame'),
      defineEntry('d432b9f2-2243-5301-a489-0507c2d90ed7', '매트리스', 'Mattress'),
      defineEntry('688201ba-4507-5290-95bd-ca928e2cb8ad', '장롱', 'Wardrobe'),
      defineEntry('685ac2bc-6171-51d2-93a3-08ed91fef8c8', '서랍장', 'Chest of drawers'),
      defineEntry('121069d6-54f2-5ea8-a5f5-8ebfef6911d9', '화장대', 'Dressing table'),
      defineEntry('34eae759-92d8-525f-976f-b708c23b5226', '행거', 'Clothes rack'),
      defineEntry('53499eb5-dbbe-5ed0-8c1b-624e0117678c', '협탁', 'Bedside table'),
      defineEntry('e9ac30fb-3fd2-59d3-95bd-a6f8dab57476', '이불', 'Duvet'),
      defineEntry('9edeb006-757d-598f-ab45-9a88d22b6be7', '헌 옷', 'Clothes'),
    ],
  },
  {
    name: 'livingRoom',
    entries: [
      defineEntry('6c4a5a40-651a-5f4a-9291-e413074d7f9e', '소파', 'Sofa'),
      defineEntry('f65b214c-5d62-5286-9a66-43616eabfbd1', '거실장', 'TV stand'),
      defineEntry('d2aeb5d9-392f-5984-bdad-8d7a64d737d3', '탁자', 'Table'),
      defineEntry('83415fb0-e5f0-52de-a8ee-bb784560162c', '텔레비전', 'Television'),
      defineEntry('53020e31-c8be-5849-8d18-b8d8fe8b2772', '에어컨', 'Air conditioner'),
      defineEntry('5faef0d4-decf-536e-9a14-4e4ecbd3b5ab', '피아노', 'Piano'),
    ],
  },
  {
    name: 'kitchen',
    entries: [
      defineEntry('3402c577-dccb-5810-8212-c71356cde265', '냉장고', 'Refrigerator'),
      defineEntry('c5052186-4e9d-5910-abe5-c132efea6909', '김치냉장고', 'Kimchi refrigerator'),
      defineEntry('1e0ff39d-0b60-5188-a185-f810ebbfa421', '식탁', 'Dining table'),
      defineEntry('f5a0d150-0a9d-5583-bb7c-2cf90c937958', '의자', 'Chair'),
      defineEntry('3f1477d7-6635-5d5c-8f1a-28718c799c95', '전자레인지', 'Microwave'),
      defineEntry('50e963bd-296b-5031-97e3-5013449f86fc', '전기밥솥', 'Rice cooker'),
    ],
  },
  {
    name: 'study',
    entries: [
      defineEntry('0d45bf39-2805-52b3-8c17-e3fa537ac217', '책상', 'Desk'),
      defineEntry('c7dad8ca-ffc4-5f91-95ef-49acf0961f76', '책장', 'Bookcase'),
      defineEntry('4e4dce03-9a15-5cce-b40f-3462fd27e0c6', '책', 'Book'),
      defineEntry('f0672879-05ff-534a-856a-2d4629bde8e0', '컴퓨터', 'Desktop computer'),
      defineEntry('000cccc9-1344-5a96-8e92-73529a6e50bd', '모니터', 'Monitor'),
      defineEntry('44be1e07-c996-53e1-8906-21ecf342b6c7', '프린터', 'Printer'),
    ],
  },
  {
    name: 'utility',
    entries: [
      defineEntry('eef62d77-1200-5161-a15c-ecf7d5a34ab3', '세탁기', 'Washing machine'),
      defineEntry('2de76eb5-a48c-5da6-89bc-95a6307ef222', '의류 건조기', 'Clothes dryer'),
      defineEntry('ecb0b7f6-4c80-5e05-b7be-683762aa8ff5', '청소기', 'Vacuum cleaner'),
      defineEntry('1908715a-5265-5ce9-b6e7-1bb9198de32a', '선풍기', 'Electric fan'),
      defineEntry('282faea2-bc82-578e-928f-5cdd714672fe', '자전거', 'Bicycle'),
      defineEntry('405ae8ac-202d-568f-b950-326020db79a2', '유모차', 'Stroller'),
      defineEntry('b95db323-bc38-5077-b324-a5d46d0cdd3a', '여행 가방', 'Suitcase'),
      defineEntry('ac100435-0daa-5061-9838-c261a9a70384', '신발장', 'Shoe cabinet'),
      defineEntry('097d67f5-0673-5268-8c78-07a462a3db5b', '거울', 'Mirror'),
    ],
  },
] as const;
