rules_version = '2';

// Whatever is not allowed here is denied. That leaves to the server `purchases`, `closedAccounts`,
// the `educators/{uid}` document itself, writing the entitlement, and removing any document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /educators/{uid}/entitlement/current {
      allow get: if isOwner(uid);
    }

    match /educators/{uid}/{collection}/{id} {
      allow read: if isOwner(uid) && isNamed(collection);
      allow create, update: if isOwner(uid)
        && isNamed(collection)
        && isStamped(request.resource.data, id)
        && mayWrite(uid, collection, request.resource.data);
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function mayWrite(uid, collection, record) {
      return 'deletedAt' in record
        ? isTombstone(record) && isOpen(uid)
        : hasShape(collection, record) && (isTheProfile(collection, record) ? isOpen(uid) : isEntitled(uid));
    }

    function isEntitled(uid) {
      let entitlement = /databases/$(database)/documents/educators/$(uid)/entitlement/current;
      return exists(entitlement) && isCurrent(get(entitlement).data);
    }

    function isCurrent(entitlement) {
      return entitlement.status in ['trial', 'active']
        && (request.time - duration.value(3, 'd')).toMillis() < entitlement.expiresAt;
    }

    // Another device's sign-in outlives a deleted account by up to an hour.
    function isOpen(uid) {
      return !exists(/databases/$(database)/documents/closedAccounts/$(uid));
    }

    function isTheProfile(collection, record) {
      return collection == 'profile' && record.get('conflictOf', record.id) == 'me';
    }

    function isStamped(record, id) {
      return record.id == id
        && isText(id, 200)
        && record.format is int
        && record.createdAt is int
        && record.updatedAt is int
        && record.revision is int
        && isText(record.deviceId, 200)
        && isText(record.get('conflictOf', ''), 200)
        && record.get('ancestors', {}).keys().size() <= 100
        && record.serverAt == request.time;
    }

    function isTombstone(record) {
      return holdsOnly(record, ['deletedAt']) && record.deletedAt is int;
    }

    function holdsOnly(record, fields) {
      let stamp = ['id', 'format', 'createdAt', 'updatedAt', 'revision', 'deviceId',
        'conflictOf', 'ancestors', 'serverAt'];
      return record.keys().hasOnly(stamp.concat(fields));
    }

    // The forms count an emoji as one character, and the rules count it as two.
    function isText(value, limit) {
      return value is string && value.size() <= 2 * limit;
    }

    function isDay(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    // Rules cannot loop, so only Firestore's limit on a document bounds the items.
    function isList(value, limit) {
      return value is list && value.size() <= limit;
    }

    function isMap(value, keys) {
      return value is map && value.keys().hasOnly(keys);
    }

    // `npm run rules` writes the rest of this file from the app's record schemas.

    function isNamed(collection) {
      return collection in ['profile', 'children', 'frameworks', 'tags', 'experiences', 'templates',
          'photos', 'observations', 'evaluations', 'plans', 'weeks', 'dailyRecords',
          'reflections', 'programWebs', 'creations'];
    }

    function hasShape(collection, record) {
      return (collection == 'profile' && profileShape(record))
        || (collection == 'children' && childrenShape(record))
        || (collection == 'frameworks' && frameworksShape(record))
        || (collection == 'tags' && tagsShape(record))
        || (collection == 'experiences' && experiencesShape(record))
        || (collection == 'templates' && templatesShape(record))
        || (collection == 'photos' && photosShape(record))
        || (collection == 'observations' && observationsShape(record))
        || (collection == 'evaluations' && evaluationsShape(record))
        || (collection == 'plans' && plansShape(record))
        || (collection == 'weeks' && weeksShape(record))
        || (collection == 'dailyRecords' && dailyRecordsShape(record))
        || (collection == 'reflections' && reflectionsShape(record))
        || (collection == 'programWebs' && programWebsShape(record))
        || (collection == 'creations' && creationsShape(record));
    }

    function profileShape(record) {
      return holdsOnly(record, ['displayName', 'serviceName', 'country', 'logoPhotoId', 'slots', 'workingDays',
          'favouriteExperienceIds', 'wallThemeId'])
        && isText(record.displayName, 80)
        && isText(record.serviceName, 80)
        && isText(record.country, 80)
        && (!('logoPhotoId' in record) || isText(record.logoPhotoId, 200))
        && isList(record.slots, 8)
        && isList(record.workingDays, 100)
        && isList(record.favouriteExperienceIds, 500)
        && (!('wallThemeId' in record) || record.wallThemeId in ['gumLeaf', 'wattle', 'coast', 'bright', 'plain', 'inkSaver']);
    }

    function childrenShape(record) {
      return holdsOnly(record, ['firstName', 'lastName', 'dob', 'photoId', 'interests', 'goals',
          'needs', 'allergens', 'contacts', 'householdId', 'usualDays', 'schoolFrom',
          'consents', 'active'])
        && isText(record.firstName, 80)
        && isText(record.lastName, 80)
        && isDay(record.dob)
        && (!('photoId' in record) || isText(record.photoId, 200))
        && isList(record.interests, 300)
        && isList(record.goals, 300)
        && isText(record.needs, 2000)
        && isList(record.allergens, 100)
        && isList(record.contacts, 10)
        && isText(record.householdId, 200)
        && isList(record.usualDays, 100)
        && (!('schoolFrom' in record) || isDay(record.schoolFrom))
        && isMap(record.consents, ['display', 'social'])
        && record.active is bool;
    }

    function frameworksShape(record) {
      return holdsOnly(record, ['name', 'country'])
        && isText(record.name, 80)
        && isText(record.country, 80);
    }

    function tagsShape(record) {
      return holdsOnly(record, ['frameworkId', 'code', 'label', 'description', 'parentId'])
        && isText(record.frameworkId, 200)
        && isText(record.code, 80)
        && isText(record.label, 80)
        && isText(record.description, 2000)
        && (!('parentId' in record) || isText(record.parentId, 200));
    }

    function experiencesShape(record) {
      return holdsOnly(record, ['title', 'summary', 'kind', 'topicIds', 'slotId', 'place',
          'minutes', 'mess', 'noPreparation', 'seasons', 'materials', 'steps',
          'variations', 'intention', 'questions', 'lookFor', 'tagIds', 'hazards',
          'allergens', 'extensions'])
        && isText(record.title, 200)
        && isText(record.summary, 2000)
        && record.kind in ['interest', 'need']
        && isList(record.topicIds, 20)
        && isText(record.slotId, 200)
        && record.place in ['inside', 'outside', 'either']
        && record.minutes is int
        && record.mess in ['none', 'some', 'lots']
        && record.noPreparation is bool
        && isList(record.seasons, 100)
        && isList(record.materials, 30)
        && isList(record.steps, 30)
        && isMap(record.variations, ['baby', 'toddler', 'preschool', 'school'])
        && isText(record.intention, 2000)
        && isList(record.questions, 30)
        && isList(record.lookFor, 30)
        && isList(record.tagIds, 100)
        && isList(record.hazards, 10)
        && isList(record.allergens, 11)
        && isList(record.extensions, 30);
    }

    function templatesShape(record) {
      return holdsOnly(record, ['name', 'kind', 'templateId', 'themeId', 'paper', 'title',
          'blocks'])
        && isText(record.name, 80)
        && record.kind in ['story', 'experience', 'poster', 'display', 'certificate']
        && isText(record.templateId, 200)
        && record.themeId in ['gumLeaf', 'wattle', 'coast', 'bright', 'plain', 'inkSaver']
        && record.paper in ['A4', 'A3']
        && isText(record.title, 200)
        && isList(record.blocks, 60);
    }

    function photosShape(record) {
      return holdsOnly(record, ['width', 'height', 'bytes', 'date', 'childIds', 'png',
          'mediaKey'])
        && record.width is int
        && record.height is int
        && record.bytes is int
        && isDay(record.date)
        && (isList(record.childIds, 100) || record.childIds == null)
        && (!('png' in record) || record.png is bool)
        && (!('mediaKey' in record) || isText(record.mediaKey, 2000));
    }

    function observationsShape(record) {
      return holdsOnly(record, ['childId', 'date', 'setting', 'narrative', 'photoIds', 'tagIds',
          'status', 'planId', 'focusIds', 'letGoOn'])
        && isText(record.childId, 200)
        && isDay(record.date)
        && isText(record.setting, 200)
        && isText(record.narrative, 5000)
        && isList(record.photoIds, 10)
        && isList(record.tagIds, 100)
        && record.status in ['draft', 'final']
        && (!('planId' in record) || isText(record.planId, 200))
        && isList(record.focusIds, 50)
        && (!('letGoOn' in record) || isDay(record.letGoOn));
    }

    function evaluationsShape(record) {
      return holdsOnly(record, ['childId', 'periodStart', 'periodEnd', 'observationIds', 'analysis', 'tagIds',
          'nextSteps', 'letGoOn'])
        && isText(record.childId, 200)
        && isDay(record.periodStart)
        && isDay(record.periodEnd)
        && isList(record.observationIds, 1000)
        && isText(record.analysis, 5000)
        && isList(record.tagIds, 100)
        && isText(record.nextSteps, 2000)
        && (!('letGoOn' in record) || isDay(record.letGoOn));
    }

    function plansShape(record) {
      return holdsOnly(record, ['childIds', 'title', 'kind', 'rationale', 'experiences', 'resources',
          'plannedDate', 'slotId', 'evaluationId', 'tagIds', 'status', 'followUp',
          'reasons', 'experienceId', 'spontaneous', 'extendsPlanId', 'participants', 'letGoOn'])
        && isList(record.childIds, 100)
        && isText(record.title, 200)
        && record.kind in ['interest', 'need']
        && isText(record.rationale, 2000)
        && isList(record.experiences, 40)
        && isText(record.resources, 2000)
        && (!('plannedDate' in record) || isDay(record.plannedDate))
        && (!('slotId' in record) || isText(record.slotId, 200))
        && (!('evaluationId' in record) || isText(record.evaluationId, 200))
        && isList(record.tagIds, 100)
        && record.status in ['planned', 'done', 'evaluated']
        && isText(record.followUp, 2000)
        && isList(record.reasons, 100)
        && (!('experienceId' in record) || isText(record.experienceId, 200))
        && record.spontaneous is bool
        && (!('extendsPlanId' in record) || isText(record.extendsPlanId, 200))
        && isList(record.participants, 100)
        && (!('letGoOn' in record) || isDay(record.letGoOn));
    }

    function weeksShape(record) {
      return holdsOnly(record, ['focus', 'suggestions', 'reflection'])
        && isText(record.focus, 200)
        && isList(record.suggestions, 30)
        && isText(record.reflection, 5000);
    }

    function dailyRecordsShape(record) {
      return holdsOnly(record, ['childId', 'date', 'attendances', 'entries'])
        && isText(record.childId, 200)
        && isDay(record.date)
        && isList(record.attendances, 10)
        && isList(record.entries, 100);
    }

    function reflectionsShape(record) {
      return holdsOnly(record, ['date', 'title', 'text', 'tagIds'])
        && isDay(record.date)
        && isText(record.title, 200)
        && isText(record.text, 5000)
        && isList(record.tagIds, 100);
    }

    function programWebsShape(record) {
      return holdsOnly(record, ['date', 'theme', 'nodes'])
        && isDay(record.date)
        && isText(record.theme, 80)
        && isList(record.nodes, 100);
    }

    function creationsShape(record) {
      return holdsOnly(record, ['kind', 'templateId', 'themeId', 'paper', 'title', 'blocks',
          'date', 'status', 'childIds', 'tagIds', 'sources', 'recipients'])
        && record.kind in ['story', 'experience', 'poster', 'display', 'certificate']
        && isText(record.templateId, 200)
        && record.themeId in ['gumLeaf', 'wattle', 'coast', 'bright', 'plain', 'inkSaver']
        && record.paper in ['A4', 'A3']
        && isText(record.title, 200)
        && isList(record.blocks, 60)
        && isDay(record.date)
        && record.status in ['draft', 'final']
        && isList(record.childIds, 100)
        && isList(record.tagIds, 100)
        && isList(record.sources, 100)
        && isList(record.recipients, 100);
    }
  }
}
