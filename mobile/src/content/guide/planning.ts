import type { Article } from '../article';

export const PLANNING: Omit<Article, 'shelf'>[] = [
  {
    id: 'guide-week',
    icon: 'calendar',
    title: 'Planning the week',
    summary: 'One program for a mixed-age group',
    sections: [
      {
        heading: 'Fill my week',
        text: '“Fill my week” proposes something for each empty place, and says why. Tap a title to read it, “Swap” for another, or the cross to leave it out. Nothing is added until you accept.',
      },
      {
        heading: 'Making it yours',
        text: 'Tap the plus on a day to add a suggestion or your own idea. The dots beside a plan let you move, repeat, extend or delete it. The faces at the top show who has nothing planned yet: tap one to plan for that child.',
      },
      {
        heading: 'Last week',
        text: '“Sort out” carries over the plans that didn’t happen and marks the rest done. “Copy last week” is under “More”, where you can also rename the parts of the day and add weekends.',
      },
      {
        heading: 'Evaluating',
        text: 'Tap “Evaluate” on a plan, and say who joined in and how it went. It needs a follow-up note. You can then extend it, repeat it, write an observation or make a story.',
      },
      {
        heading: 'Unplanned play',
        text: '“It just happened” puts it in the program after the fact.',
      },
      {
        heading: 'Families’ ideas',
        text: 'Note each under “Family input” on the week. It waits in “Follow up” until you plan it.',
      },
    ],
  },
  {
    id: 'guide-ideas',
    icon: 'bulb',
    title: 'Following interests and needs',
    summary: 'From what you noticed to what you do next',
    sections: [
      {
        heading: 'Follow up',
        text: 'Observations you haven’t acted on, next steps, family suggestions and plans awaiting evaluation gather here. Tap “Plan it” or “Evaluate”. Not everything needs more, and “Let it go” clears it. After a busy week, choose “Plans” and tap “Mark all done”.',
      },
      {
        heading: 'Ideas',
        text: 'Suggestions are for one day and the children who come on it. They weigh recent interests, goals, outcomes you haven’t documented lately, who has been overlooked and the season. Search or filter them, and tap the heart for a favourite.',
      },
      {
        heading: 'Allergies and small parts',
        text: 'Each idea is checked against everyone present that day. One with a child’s allergen is left out, or comes with the change to make. Ticked allergens are the surest: Fairywren also reads your health notes, but can misread them.',
      },
      {
        heading: 'Each child’s learning',
        text: '“Learning” shows a child’s interests and goals, the outcomes you have documented, and how each observation led to a plan. “Let it rest” keeps an interest out of suggestions until you bring it back.',
      },
      {
        heading: 'Your own experiences',
        text: '“Save as my experience”, under “More” on a plan, adds it to your library.',
      },
    ],
  },
  {
    id: 'guide-web',
    icon: 'git-network',
    title: 'The Program Web',
    summary: 'Mapping where an interest could go',
    sections: [
      {
        heading: 'Starting one',
        text: 'Tap “Program Web” on Home, then “New web”. Type a theme, or choose an interest to begin with matching experiences.',
      },
      {
        heading: 'Growing it',
        text: 'Tap the theme or any branch, then “Add branch” for an idea, an experience or an outcome. Drag a branch, or use the arrows, to move it. Drag the background to look around, and pinch to zoom. “Change” renames, recolours or deletes a branch. Everything saves as you go.',
      },
      {
        heading: 'Using it',
        text: '“Plan it” makes a plan from a branch, and “Link a plan” joins it to one you already have. “Share” prints the whole web or saves it as an image.',
      },
    ],
  },
  {
    id: 'guide-printing',
    icon: 'print',
    title: 'Printing your program',
    summary: 'For the wall, for you and for your coordinator',
    sections: [
      {
        heading: 'Wall program',
        text: 'The week on one page for families, with no goals, health details or private notes. Plan titles appear as you wrote them.',
      },
      {
        heading: 'Working copy',
        text: 'The same week for you, with resources to gather, steps, cautions and why each plan is there. It is not for display.',
      },
      {
        heading: 'Coordinator pack',
        text: 'For the dates you choose: each child’s planning cycles and outcomes, the reflections you pick, family input and your programs, under elements 1.3.1 to 1.3.3. All three are under “Print” on the week.',
      },
    ],
  },
];
