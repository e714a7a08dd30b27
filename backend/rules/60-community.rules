    // Feed. Functions make every write.

    function canReadPost(post) {
      return post.status == 'visible' || post.authorId == request.auth.uid || isAdmin();
    }

    match /posts/{postId} {
      allow get: if isMember() && (resource == null || canReadPost(resource.data));
      allow list: if isMember() && request.query.limit <= 50 && canReadPost(resource.data);
    }

    match /comments/{commentId} {
      allow list: if isMember()
        && request.query.limit <= 50
        && canReadPost(get(/databases/$(database)/documents/posts/$(resource.data.postId)).data);
    }

    match /likes/{likeId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /reports/{reportId} {
      allow read: if isAdmin();
    }

    match /suspensions/{userId} {
      allow read: if isAdmin();
    }
