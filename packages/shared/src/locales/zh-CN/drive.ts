import type { drive as english } from "../en/drive";

export const drive: typeof english = {
  text: {
    title: "云盘",
    name: "名称",
    listSeparator: "、",
    wholeOrganization: "全单位",
    tabs: { personal: "我的文件", department: "部门", shared: "与我共享" },
    empty: {
      drive: "云盘还是空的，上传第一个文件吧。",
      folder: "此文件夹为空。",
      shared: "还没有人与你共享文件。",
      spaces: "你还不能访问任何部门云盘，请联系管理员。"
    },
    sort: {
      title: "排序方式",
      name: "名称",
      newest: "最新优先",
      largest: "最大优先"
    },
    actions: {
      menu: "{{name}} 的操作",
      upload: "上传",
      chooseFiles: "选择文件",
      findFile: "查找文件",
      backToFiles: "返回文件",
      newFolder: "新建文件夹",
      create: "创建",
      details: "详情与动态",
      share: "共享",
      sendToChat: "发送到聊天",
      rename: "重命名",
      move: "移动"
    },
    uploads: {
      title: "上传任务",
      empty: "所有上传均已完成。",
      waiting: "等待上传",
      hashing: "正在校验文件 {{percent}}%",
      instant: "秒传",
      finished: "已上传 {{name}}",
      finishedInstantly: "已秒传 {{name}}",
      failed: "{{name}} 上传失败。{{reason}}",
      discardTitle: "放弃上传 {{name}}？",
      discardMessage: "在 Chancery 中拍摄的照片没有其他副本。",
      keep: "保留",
      failedCount: "{{count}} 个失败"
    },
    picker: {
      fromDrive: "从云盘选择",
      chooseFile: "选择云盘文件",
      viewOnly: "仅可查看，不能作为附件",
      tooLarge: "超过 {{limit}}",
      saveToDrive: "保存到云盘",
      saveHere: "保存到这里",
      saved: "已保存到“{{name}}”",
      moveTitle: "移动 {{name}}",
      moveHere: "移动到这里",
      moved: "已移动到“{{name}}”"
    },
    details: {
      title: "详情",
      location: "位置",
      owner: "添加者",
      modified: "最后修改",
      rights: "你的权限",
      search: "全文搜索"
    },
    textStatus: {
      pending: "正在读取文字，稍后即可搜索。",
      indexed: "全文均可搜索。",
      partly_indexed: "文件很长，仅前面部分可以搜索。",
      no_text: "无法搜索：这是扫描件或图片，不含文字。",
      locked: "无法搜索：文件有密码保护。",
      damaged: "无法搜索：文件已损坏，或类型与名称不符。",
      empty: "无法搜索：文件为空。",
      too_large: "无法搜索：文件过大或过于复杂。",
      needs_libreoffice: "管理员在服务器上安装 LibreOffice 后才能搜索。",
      unsupported: "此类文件只能按名称和标签搜索。"
    },
    versions: {
      title: "版本",
      name: "版本 {{number}}",
      current: "当前",
      replace: "替换为新版本",
      restore: "恢复此版本",
      restoreHint: "当前版本仍会保留在列表中。",
      restored: "已恢复版本 {{number}}"
    },
    history: {
      title: "动态",
      empty: "暂无动态。",
      created: "创建",
      uploaded: "上传",
      viewed: "查看",
      downloaded: "下载",
      attached: "作为附件使用",
      renamed: "重命名为 {{name}}",
      labelled: "修改标签或属性",
      replaced: "上传新版本",
      version_restored: "恢复历史版本",
      moved: "移动",
      permissions_changed: "修改共享权限",
      trashed: "移入回收站",
      restored: "从回收站还原",
      purged: "彻底删除"
    },
    labels: {
      title: "标签与属性",
      tags: "标签",
      addTag: "添加标签",
      tagLimits: "最多 {{maxCount}} 个标签，每个不超过 {{maxLength}} 个字符。",
      attributes: "属性",
      none: "无"
    },
    categories: {
      title: "属性分类",
      edit: "编辑分类",
      explanation:
        "分类（如“文件类型”）列出此空间中的文件可选用的值。在这里删除某个值，不会改动已使用它的文件。",
      name: "分类名称",
      values: "可选值",
      addValue: "添加可选值",
      add: "添加分类",
      remove: "删除此分类"
    },
    flags: {
      view: { name: "查看", description: "可搜索和阅读" },
      download: { name: "下载", description: "可保存或转发，且无水印" },
      edit: { name: "编辑", description: "可重命名、加标签和替换版本" },
      upload: { name: "上传", description: "可向文件夹中添加内容" },
      share: { name: "共享", description: "可转授这些权限，并查看阅读记录" },
      delete: { name: "删除", description: "可移动或移入回收站" }
    },
    roles: {
      title: "云盘角色",
      viewer: { name: "查看者", description: "可阅读带水印的预览，不能下载" },
      contributor: {
        name: "协作者",
        description: "可下载和上传，并可编辑、删除自己上传的内容"
      },
      manager: {
        name: "管理者",
        description: "对此空间的所有内容拥有全部权限"
      },
      noAccessDescription: "不再沿用所在上级部门的角色"
    },
    sharing: {
      title: "共享",
      hasOwn: "已单独设置共享",
      add: "添加人员或部门",
      whoHasAccess: "谁可以访问",
      precedence: "个人的设置优先于所在部门，部门的设置优先于上级部门。",
      you: "你",
      owner: "所有者",
      admins: "部门管理员",
      managers: "空间管理者",
      alwaysFullAccess: "始终拥有全部权限",
      fullAccess: "全部权限",
      noAccess: "禁止访问",
      block: "禁止访问",
      from: "继承自“{{name}}”",
      fromHidden: "继承自上级文件夹",
      exempt: "“{{unit}}”中以下对象因单独授权而保留更多权限：{{names}}",
      inherit: "继承权限",
      inheritHint: "上级文件夹的设置在此同样生效",
      stopInheriting: {
        title: "停止继承权限？",
        message:
          "通过继承获得权限的人都将无法访问。除非你是此空间的所有者或管理者，否则也可能包括你。",
        confirm: "停止继承"
      },
      resumeInheriting: {
        title: "恢复继承权限？",
        message: "能访问上级文件夹的人都将在此获得相同的权限。",
        confirm: "恢复继承"
      }
    },
    search: {
      title: "搜索云盘",
      placeholder: "搜索内容、名称和标签",
      inFolder: "在此文件夹中搜索",
      hint: "输入文档中的词语，或选择筛选条件。",
      noResults: "没有匹配的文件。",
      clearFilters: "清除筛选",
      page: "第 {{number}} 页",
      detailsOf: "{{name}} 的详情",
      filters: { kind: "类型", date: "日期", tag: "标签", attribute: "属性" },
      any: "不限",
      attributeValue: "{{name}}：{{value}}",
      recentDays: "最近 {{days}} 天",
      chooseDates: "选择日期范围",
      from: "开始日期",
      to: "结束日期"
    },
    kinds: {
      pdf: "PDF",
      document: "文档",
      spreadsheet: "表格",
      presentation: "演示文稿",
      text: "文本",
      image: "图片",
      video: "视频",
      audio: "音频",
      archive: "压缩包",
      other: "其他文件",
      folder: "文件夹"
    },
    trash: {
      title: "回收站",
      retention: "内容保留 {{days}} 天",
      empty: "回收站为空。",
      dates: "{{trashedOn}}删除 · 保留至{{expiresOn}}",
      trashed: "已将 {{name}} 移入回收站",
      restore: "还原",
      restored: "已还原 {{name}}",
      purge: "彻底删除",
      purgeTitle: "彻底删除 {{name}}？",
      purgeMessage: "其内容和所有版本都将无法恢复。"
    }
  },
  errors: {
    drive_name_taken: "此文件夹中已有同名项目。",
    drive_not_a_file: "请选择文件，而不是文件夹。",
    drive_not_a_folder: "请选择文件夹，而不是文件。",
    drive_too_deep: "文件夹层级过深。",
    drive_root_is_fixed: "不能对整个空间执行此操作。",
    drive_contains_protected_items: "此文件夹中有你无权删除或移动的内容。",
    drive_move_into_itself: "不能把文件夹移到它自身之中。",
    drive_move_raises_rights: "不能移到会使你获得更多权限的文件夹。",
    drive_parent_in_trash: "它所在的文件夹也在回收站中，请先还原该文件夹。",
    drive_flag_not_held: "只能授予或收回你对此项及其中全部内容都拥有的权限。",
    drive_duplicate_grantee: "每个人员或部门只能列出一次。",
    drive_too_many_grants: "共享对象过多，请改为共享给他们所在的部门。",
    drive_duplicate_category: "已有同名的分类。",
    drive_unknown_attribute_value: "请从该分类的可选值中选择。",
    drive_version_type_differs: "新版本的文件类型必须与原文件相同。",
    drive_content_mismatch: "文件在上传过程中被更改或损坏，请重试。",
    drive_space_not_empty:
      "该部门的云盘中仍有文件，请先移走或删除，并清空回收站。"
  }
};
