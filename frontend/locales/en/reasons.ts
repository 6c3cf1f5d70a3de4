export const reasons = {
  why: 'Why?',
  title: 'Why {{name}}?',
  more: 'More reasons',
  sentence: {
    complement: 'You complement each other on {{topic}}',
    shared: 'Shared topic: {{topic}}',
  },
  mine: { offer: 'You offer', seek: 'You seek' },
  theirs: { offer: '{{name}} offers', seek: '{{name}} seeks' },
  ruleName: { complement: 'Complement rule', shared: 'Shared-topic rule' },
  ruleText: {
    complement: 'One of you offers a topic that the other seeks.',
    shared: 'You both declared this topic on the same side.',
  },
  spoken: '{{sentence}}. {{mine}} {{topic}}, and {{theirs}} {{topic}}. {{ruleName}}. {{ruleText}}',
  nothingElse: 'Nothing else was used',
  nothingElseText: 'Only the interests you both declared for this event. No AI and no tracking.',
  changeInterests: 'Change my interests',
  order: 'How the list is ordered',
  orderText:
    'People with more reasons come first, and a complement weighs twice as much as a shared topic. Ties go by name.',
  asRequested: 'These are the reasons as they stood when the request was sent.',
} as const;
