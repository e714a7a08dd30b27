    // Trainers. A client's logs reach a trainer only through functions, which check the link.

    match /clientLinks/{linkId} {
      allow read: if isOwner(resource.data.clientId);
      allow read: if isOwner(resource.data.trainerId);
    }

    function isAssignedProgram(program) {
      let linkId = program.trainerId + ':' + request.auth.uid;
      let link = get(/databases/$(database)/documents/clientLinks/$(linkId)).data;
      return link.state == 'active' && link.assignment.programId == program.id;
    }

    match /programs/{programId} {
      allow get: if isOwner(resource.data.trainerId)
        || (isMember() && isAssignedProgram(resource.data));
    }
